import type { FacebookLogin } from '@/services/facebookLogin';

/** Skips Facebook's dialog and returns a token that the dev server's fake accepts. */
export const fakeFacebookLogin: FacebookLogin = { requestAccessToken: () => Promise.resolve('fake.demo') };
