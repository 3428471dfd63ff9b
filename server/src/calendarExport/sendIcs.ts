import type { Request, Response } from 'express';
import { ICS_CONTENT_TYPE } from './formatIcs.ts';

/** Answers a matching If-None-Match with 304, without calling `formatBody`. */
export async function sendIcs(
  request: Request,
  response: Response,
  etag: string,
  formatBody: () => string | Promise<string>,
): Promise<void> {
  response.set({ ETag: etag, 'Cache-Control': 'private, no-cache' });
  // Not `request.fresh`, which is false for the `Cache-Control: no-cache` that fetch adds to conditional requests.
  if (request.get('If-None-Match')?.includes(etag)) {
    response.status(304).end();
  } else {
    response.type(ICS_CONTENT_TYPE).send(await formatBody());
  }
}
