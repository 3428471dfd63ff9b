import { createHmac } from 'node:crypto';
import got from 'got';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { ApiError } from '../http/errors.ts';
import type { Clock } from '../time/clock.ts';

const GRAPH_ORIGIN = 'https://graph.facebook.com';
// Two requests must fit into the app's timeout of 15 s.
const REQUEST_TIMEOUT_MS = 6000;
const INVALID_TOKEN_ERROR_CODE = 190;

export interface FacebookProfile {
  id: string;
  name: string;
  email?: string;
}

export interface FacebookClient {
  /** Rejects unless `accessToken` is valid and was issued for our app id. */
  verifyToken(accessToken: string): Promise<FacebookProfile>;
}

export class FacebookTokenError extends ApiError {
  constructor() {
    super(401, 'facebook_token_invalid', 'accessToken is invalid, expired or issued for another app id');
  }
}

class FacebookUnavailableError extends ApiError {
  constructor() {
    super(503, 'facebook_unavailable', 'The Graph API gave no usable response');
  }
}

const invalidTokenSchema = z.object({ error: z.object({ code: z.literal(INVALID_TOKEN_ERROR_CODE) }) });
const tokenInfoSchema = z.object({ data: z.object({ is_valid: z.boolean(), app_id: z.coerce.string().optional() }) });
const profileSchema = z.object({ id: z.string(), name: z.string(), email: z.string().optional() });

async function requestGraph<Body>(
  url: string,
  searchParams: Record<string, string>,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const body = await got(url, {
    searchParams,
    throwHttpErrors: false,
    retry: { limit: 0 },
    timeout: { request: REQUEST_TIMEOUT_MS },
  })
    .json()
    .catch(() => Promise.reject(new FacebookUnavailableError()));
  const result = schema.safeParse(body);
  if (!result.success) {
    throw invalidTokenSchema.safeParse(body).success ? new FacebookTokenError() : new FacebookUnavailableError();
  }
  return result.data;
}

/** Returns null when Facebook sign-in is not configured. */
export function createFacebookClient(config: Config, clock: Clock, graphOrigin = GRAPH_ORIGIN): FacebookClient | null {
  const { FACEBOOK_APP_ID: appId, FACEBOOK_APP_SECRET: appSecret } = config;
  if (!appId || !appSecret) {
    return null;
  }
  const graphUrl = `${graphOrigin}/${config.FACEBOOK_GRAPH_VERSION}`;
  return {
    async verifyToken(accessToken) {
      // /me alone also accepts tokens that were issued for other apps.
      const { data } = await requestGraph(
        `${graphUrl}/debug_token`,
        { input_token: accessToken, access_token: `${appId}|${appSecret}` },
        tokenInfoSchema,
      );
      if (!data.is_valid || data.app_id !== appId) {
        throw new FacebookTokenError();
      }
      const unixSeconds = String(Math.floor(clock.now().getTime() / 1000));
      const proof = createHmac('sha256', appSecret).update(`${accessToken}|${unixSeconds}`).digest('hex');
      return requestGraph(
        `${graphUrl}/me`,
        { fields: 'id,name,email', access_token: accessToken, appsecret_proof: proof, appsecret_time: unixSeconds },
        profileSchema,
      );
    },
  };
}
