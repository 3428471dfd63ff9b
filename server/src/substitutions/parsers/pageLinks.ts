import type { CheerioAPI } from 'cheerio';
import { listDaVinciLinks } from './daVinci.ts';
import type { PageLink } from './types.ts';
import { listUntisInfoLinks } from './untisInfo.ts';

const UNTIS_FRAME_NAME = /(subst_\d+|navbar)\.htm/i;
const REFRESH_TARGET = /url\s*=\s*['"]?([^'"]+)/i;

/** Prefers frames with the file names of Untis, since the others are titles and tickers. */
function listFrameLinks($: CheerioAPI): PageLink[] {
  const listSources = (selector: string): string[] =>
    $(selector)
      .toArray()
      .flatMap((frame) => $(frame).attr('src') ?? []);
  const planSources = listSources('frame, iframe').filter((source) => UNTIS_FRAME_NAME.test(source));
  return planSources.length > 0
    ? planSources.map((href) => ({ href, role: 'plan' }))
    : listSources('frame').map((href) => ({ href, role: 'frame' }));
}

/** Monitors page through a refresh. File numbers are never guessed, because stale pages stay on the server. */
function listRefreshLinks($: CheerioAPI): PageLink[] {
  const href = REFRESH_TARGET.exec($('meta[http-equiv="refresh" i]').attr('content') ?? '')?.[1];
  return href ? [{ href, role: 'plan' }] : [];
}

export function listPageLinks($: CheerioAPI, referenceDate: string): PageLink[] {
  return [
    ...listFrameLinks($),
    ...listRefreshLinks($),
    ...listUntisInfoLinks($, referenceDate),
    ...listDaVinciLinks($, referenceDate),
  ];
}
