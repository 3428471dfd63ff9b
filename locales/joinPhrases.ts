/** Joins the parts of a subtitle with the middle dot, leaving out absent ones. */
export function joinPhrases(...phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}
