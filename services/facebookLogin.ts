import { AuthRequest, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

export interface FacebookLogin {
  /** Opens Facebook's dialog. Resolves to undefined when the user cancels; rejects with FacebookLoginError. */
  requestAccessToken(): Promise<string | undefined>;
}

export class FacebookLoginError extends Error {
  constructor(cause: unknown) {
    super('The Facebook dialog ended with an error', { cause });
  }
}

/** Returns null when the app was built without FACEBOOK_APP_ID. */
export function createFacebookLogin(appUrl: string): FacebookLogin | null {
  const { facebookAppId: appId, facebookGraphVersion: graphVersion }: Record<string, unknown> =
    Constants.expoConfig?.extra ?? {};
  if (typeof appId !== 'string' || typeof graphVersion !== 'string') {
    return null;
  }
  // On the web, this hands the result to the opener and closes the popup that Facebook redirected.
  maybeCompleteAuthSession();
  return {
    async requestAccessToken() {
      const request = new AuthRequest({
        clientId: appId,
        redirectUri: Platform.OS === 'web' ? `${appUrl}/sign-in` : `fb${appId}://authorize`,
        responseType: ResponseType.Token,
        scopes: ['public_profile', 'email'],
        usePKCE: false,
      });
      const result = await request
        .promptAsync({ authorizationEndpoint: `https://www.facebook.com/${graphVersion}/dialog/oauth` })
        .catch((error: unknown) => Promise.reject(new FacebookLoginError(error)));
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new FacebookLoginError(result.error);
      }
      return result.type === 'success' ? result.params.access_token : undefined;
    },
  };
}
