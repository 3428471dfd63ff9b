import type { Fetch } from './api/apiClient';
import type { Clock } from './clock';
import type { CredentialStorage } from './credentials/types';
import type { FacebookLogin } from './facebookLogin';
import type { FileService } from './files/types';
import type { LocationService } from './location/types';
import type { NetworkMonitor } from './network';
import type { PushGateway } from './push/types';
import type { ServerUrls } from './serverUrls';
import type { TextSharing } from './sharing/types';
import type { SocketFactory } from './socket/types';
import type { KeyValueStorage } from './storage';
import type { TabCoordinator } from './tabs/types';
import type { WeatherSource } from './weather/types';

/** An account that Sign-in offers with one tap. */
export interface SignInShortcut {
  label: string;
  email: string;
  password: string;
}

/** Everything external. The production entry passes real adapters; the dev entry and tests replace some with fakes. */
export interface Services extends ServerUrls {
  /** What links that open the installed app start with. */
  deepLinkPrefix: string;
  fetch: Fetch;
  socket: SocketFactory;
  storage: KeyValueStorage;
  credentialStorage: CredentialStorage;
  clock: Clock;
  createId: () => string;
  network: NetworkMonitor;
  tabs: TabCoordinator;
  files: FileService;
  pushGateway: PushGateway;
  /** Null hides Facebook sign-in. */
  facebookLogin: FacebookLogin | null;
  location: LocationService;
  weatherSource: WeatherSource;
  textSharing: TextSharing;
  signInShortcuts: SignInShortcut[];
}
