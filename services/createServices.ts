import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { systemClock } from './clock';
import { credentialStorage } from './credentials/credentialStorage';
import { createFacebookLogin } from './facebookLogin';
import { fileService } from './files/fileService';
import { createLocationService } from './location/locationService';
import { createNetworkMonitor } from './network';
import { createPushGateway } from './push/pushGateway';
import type { ServerUrls } from './serverUrls';
import type { Services } from './services';
import { textSharing } from './sharing/textSharing';
import { openWebSocket } from './socket/openWebSocket';
import { createSocketFactory } from './socket/socketFactory';
import { createTabCoordinator } from './tabs/tabCoordinator';
import { serverWeatherSource } from './weather/serverWeatherSource';

export function createServices(serverUrls: ServerUrls): Services {
  return {
    ...serverUrls,
    deepLinkPrefix: createURL('', { scheme: 'ranzen' }),
    fetch: (request, init) => fetch(request, init),
    socket: createSocketFactory(serverUrls.apiUrl, openWebSocket),
    storage: AsyncStorage,
    credentialStorage,
    clock: systemClock,
    createId: randomUUID,
    network: createNetworkMonitor(),
    tabs: createTabCoordinator(),
    files: fileService,
    pushGateway: createPushGateway(),
    facebookLogin: createFacebookLogin(serverUrls.appUrl),
    location: createLocationService(systemClock),
    weatherSource: serverWeatherSource,
    textSharing,
    signInShortcuts: [],
  };
}
