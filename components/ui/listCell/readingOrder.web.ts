/** Recycling leaves the cells in any DOM order, which the Tab key and screen readers would follow. */
export function setReadingOrder(cell: unknown, index: number): void {
  if (cell instanceof HTMLElement) {
    cell.style.setProperty('reading-order', String(index));
    cell.parentElement?.style.setProperty('reading-flow', 'source-order');
  }
}
