import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import { readServerUrls } from '@/services/serverUrls';

const services = createServices(readServerUrls());

registerRootComponent(() => createElement(App, { services }));
