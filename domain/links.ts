export interface TextSegment {
  text: string;
  /** Set when the segment is a link. Always http or https. */
  url?: string;
}

// Format characters (Cf) end a link, so that a direction override cannot disguise its host.
const LINK_CANDIDATE = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}][^\s<>"„“”«»\p{Cf}]*/giu;
const SENTENCE_PUNCTUATION = ".,:;!?'…]";

/** Drops the punctuation of the surrounding sentence, but keeps a parenthesis that the link itself opened. */
function trimLink(candidate: string): string {
  let unopenedCount = candidate.split(')').length - candidate.split('(').length;
  let length = candidate.length;
  for (; length > 0; length--) {
    const lastCharacter = candidate.charAt(length - 1);
    if (lastCharacter === ')' && unopenedCount > 0) {
      unopenedCount--;
    } else if (!SENTENCE_PUNCTUATION.includes(lastCharacter)) {
      break;
    }
  }
  return candidate.slice(0, length);
}

/** Splits `text` into plain segments and web links, which together equal `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_CANDIDATE)) {
    const link = trimLink(match[0]);
    const url = /^www\./i.test(link) ? `https://${link}` : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    segments.push({ text: text.slice(offset, match.index) }, { text: link, url });
    offset = match.index + link.length;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
