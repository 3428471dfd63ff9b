import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { ServerUrls } from '@/services/serverUrls';
import { getApiPort } from './ports';

/** The dev API runs on the machine that served this bundle. */
export function getDevServerUrls(): ServerUrls {
  const appUrl = Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
  const { hostname, port } = new URL(appUrl);
  return { appUrl, apiUrl: `http://${hostname}:${getApiPort(Number(port))}` };
}
