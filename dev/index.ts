import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/services';
import { DEMO_LOGINS } from './demoLogins';
import { getDevServerUrls } from './devServerUrls';
import { fakeFacebookLogin } from './fakes/fakeFacebookLogin';

const services: Services = {
  ...createServices(getDevServerUrls()),
  facebookLogin: fakeFacebookLogin,
  signInShortcuts: Object.values(DEMO_LOGINS),
};

registerRootComponent(() => createElement(App, { services }));
