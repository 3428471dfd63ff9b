import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import { readServerUrls } from '@/services/serverUrls';
import { registerServiceWorker } from '@/services/serviceWorker';
import { fetchNotifications } from '@/stores/push/delivery';

const services = createServices(readServerUrls());

services.pushGateway.defineBackgroundTask?.(() => fetchNotifications(services));
registerServiceWorker();
registerRootComponent(() => createElement(App, { services }));
