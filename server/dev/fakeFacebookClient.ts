import { FacebookTokenError, type FacebookClient } from '../src/auth/facebookClient.ts';

/** Accepts tokens of the form `fake.<Facebook id>`, as the app's fake login issues them. */
export const fakeFacebookClient: FacebookClient = {
  verifyToken(accessToken) {
    const id = /^fake\.([\w-]+)$/.exec(accessToken)?.[1];
    return id ? Promise.resolve({ id, name: 'Finn Berger' }) : Promise.reject(new FacebookTokenError());
  },
};
