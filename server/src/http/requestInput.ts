import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { ValidationError } from './errors.ts';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_REPORTED_ISSUES = 5;

const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

/** Resolves to undefined, and leaves the body unread, unless Content-Type is application/json. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJsonBody(request, response);
  return request.body;
}

/** Buffers a binary body. Rejects with 413 above `maxBytes`. */
export async function readRawBody(request: Request, response: Response, maxBytes: number): Promise<Buffer> {
  await promisify(express.raw({ type: () => true, limit: maxBytes }))(request, response);
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

export function parseInput<Input>(location: string, schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
    throw new ValidationError(
      issues.map((issue) => `${[location, ...issue.path].join('.')}: ${issue.message}`).join('; '),
    );
  }
  return result.data;
}

export function getIpAddress(request: Request): string {
  return request.ip ?? 'unknown';
}
