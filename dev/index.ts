import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { systemClock } from '@/services/clock';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/services';
import { fetchNotifications } from '@/stores/push/delivery';
import { DEMO_LOGINS } from './demoLogins';
import { getDevServerUrls } from './devServerUrls';
import { fakeFacebookLogin } from './fakes/fakeFacebookLogin';
import { createFakeWeatherSource } from './fakes/fakeWeatherSource';

const services: Services = {
  ...createServices(getDevServerUrls()),
  facebookLogin: fakeFacebookLogin,
  weatherSource: createFakeWeatherSource(systemClock),
  signInShortcuts: Object.values(DEMO_LOGINS),
};

services.pushGateway.defineBackgroundTask?.(() => fetchNotifications(services));
registerRootComponent(() => createElement(App, { services }));
