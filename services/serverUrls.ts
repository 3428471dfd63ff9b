import Constants from 'expo-constants';

export interface ServerUrls {
  apiUrl: string;
  /** The origin of the web app, which invite links point to. */
  appUrl: string;
}

function parseHttpsOrigin(variableName: string, value: unknown): string {
  if (typeof value !== 'string' || !value.startsWith('https://')) {
    throw new Error(`${variableName} must be set to an https:// URL at build time, received ${JSON.stringify(value)}`);
  }
  return new URL(value).origin;
}

export function readServerUrls(): ServerUrls {
  const extra = Constants.expoConfig?.extra;
  return { apiUrl: parseHttpsOrigin('API_URL', extra?.apiUrl), appUrl: parseHttpsOrigin('APP_URL', extra?.appUrl) };
}
