import { setImmediate } from 'node:timers/promises';

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    batches.push(items.slice(offset, offset + batchSize));
  }
  return batches;
}

/** Runs a long computation one batch at a time, and lets the process serve other requests in between. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  convertBatch: (batch: Item[], index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, batch] of splitIntoBatches(items, batchSize).entries()) {
    await setImmediate();
    results.push(convertBatch(batch, index));
  }
  return results;
}
