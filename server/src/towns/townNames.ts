const UMLAUT_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Returns lower-case words without diacritics or punctuation: "St. Märgen" gives "sankt margen". */
function simplifyName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/\P{Letter}+/gu, ' ')
    .trim()
    .replace(/\bst /g, 'sankt ');
}

/** Simplifies `name` with its umlauts as digraphs: "Köln" and "KOELN" both give "koeln". */
export function normalizeName(name: string): string {
  const composedName = name.normalize('NFC').toLowerCase();
  return simplifyName(composedName.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut] ?? umlaut));
}

/** The normalized queries that spell `name`: "Köln" gives "koeln" and "koln". */
export function listSpellings(name: string): string[] {
  return [...new Set([normalizeName(name), simplifyName(name)])];
}
