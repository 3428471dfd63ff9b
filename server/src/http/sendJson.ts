import type { Response } from 'express';
import { mapBatches } from '../batches/batches.ts';

const ITEMS_PER_CHUNK = 200;

function isLongArray(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.length > ITEMS_PER_CHUNK;
}

function listProperties(body: unknown): [string, unknown][] {
  const isObject = typeof body === 'object' && body !== null && !Array.isArray(body);
  return isObject ? Object.entries(body).filter(([, value]) => value !== undefined) : [];
}

async function writeArray(response: Response, items: unknown[]): Promise<void> {
  await mapBatches(items, ITEMS_PER_CHUNK, (batch, index) => {
    const itemsWithoutBrackets = JSON.stringify(batch).slice(1, -1);
    response.write(`${index === 0 ? '[' : ','}${itemsWithoutBrackets}`);
  });
  response.write(']');
}

/**
 * Sends the same text as `response.json(body)`. Properties that are long arrays go out in chunks, so the client reads
 * while the server still serializes, and other requests are served in between.
 */
export async function sendJson(response: Response, body: unknown): Promise<void> {
  const properties = listProperties(body);
  if (!properties.some(([, value]) => isLongArray(value))) {
    response.json(body);
    return;
  }
  response.type('json');
  for (const [index, [name, value]] of properties.entries()) {
    response.write(`${index === 0 ? '{' : ','}${JSON.stringify(name)}:`);
    if (isLongArray(value)) {
      await writeArray(response, value);
    } else {
      response.write(JSON.stringify(value));
    }
  }
  response.end('}');
}
