/** A phone's screen reader follows the cells' positions. Only a browser needs this: see `readingOrder.web.ts`. */
export function setReadingOrder(_cell: unknown, _index: number): void {}
