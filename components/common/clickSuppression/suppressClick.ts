/** On a phone a gesture cancels the press beneath it. The browser's implementation is in `suppressClick.web.ts`. */
export function suppressClick(): void {}
