import { setImmediate } from 'node:timers/promises';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { ApiError } from '../http/errors.ts';
import { ParserProcess } from './parserProcess.ts';

const TIMEOUT_MS = 30_000;

const parser = new ParserProcess({
  entryUrl: new URL('../../test/echoParser', import.meta.url),
  timeoutMs: TIMEOUT_MS,
  createLimitError: () => new ApiError(422, 'too_large', 'The text exceeds a limit'),
});
afterAll(() => parser.stop());

const parseText = (text) => parser.parse({ text });

it('gives each of several parallel inputs its own output', async () => {
  expect(await Promise.all(['a', 'b', 'c'].map(parseText))).toEqual(['a', 'b', 'c']);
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
