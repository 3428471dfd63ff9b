import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiError } from '../http/errors.ts';
import { ParserPool } from './parserPool.ts';

const TIMEOUT_MS = 30_000;

const parser = new ParserPool({
  entryUrl: new URL('../../test/echoParser', import.meta.url),
  timeoutMs: TIMEOUT_MS,
  createLimitError: () => new ApiError(422, 'too_large', 'The text exceeds a limit'),
});

const parseText = (text, sourceKey = 'first user') => parser.parse({ text }, sourceKey);

it('gives each of several parallel inputs its own output', async () => {
  const outputs = ['a', 'b', 'c'].map((text) => parseText(text));

  expect(await Promise.all(outputs)).toEqual(['a', 'b', 'c']);
});

it('queues inputs while every process is busy', async () => {
  const outputs = ['a', 'b', 'c', 'd'].map((text) => parseText(text, `user ${text}`));

  expect(await Promise.all(outputs)).toEqual(['a', 'b', 'c', 'd']);
});

it("parses an input while another source's slow inputs outnumber the processes", async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const slowOutcomes = Array.from({ length: 3 }, () => parseText('block').catch((error) => error));
  onTestFinished(async () => {
    for (const outcome of slowOutcomes) {
      await setImmediate();
      vi.advanceTimersByTime(TIMEOUT_MS);
      await outcome;
    }
    vi.useRealTimers();
  });

  expect(await parseText('a', 'second user')).toBe('a');
});

it("passes on the parser's ApiError", async () => {
  await expect(parseText('reject')).rejects.toEqual(new ApiError(422, 'unreadable', 'The text is unreadable'));
});

it('keeps the cause of an unexpected error', async () => {
  await expect(parseText('throw')).rejects.toMatchObject({ cause: { message: 'Parser defect' } });
});

it('reports a stack overflow as an exceeded limit', async () => {
  await expect(parseText('overflow')).rejects.toMatchObject({ code: 'too_large' });
});

it('reports a child process that exits', async () => {
  await expect(parseText('exit')).rejects.toThrow('exited with code 3');
});

describe('the timeout', () => {
  async function parseUntilTimeout() {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const outcome = parseText('block').catch((error) => error);
    await setImmediate();
    vi.advanceTimersByTime(TIMEOUT_MS);
    vi.useRealTimers();
    return outcome;
  }

  it('rejects the input', async () => {
    expect(await parseUntilTimeout()).toMatchObject({ code: 'too_large' });
  });

  it('does not affect the next input', async () => {
    await parseUntilTimeout();

    expect(await parseText('a')).toBe('a');
  });
});
