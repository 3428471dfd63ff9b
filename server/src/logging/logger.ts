import { pino, type DestinationStream, type Logger } from 'pino';
import { findSqlState } from '../database/database.ts';

export interface ErrorSummary {
  type: string;
  code?: string;
  stackFrames?: string[];
}

/** Leaves out the message: database, SMTP and HTTP errors quote query parameters, e-mail addresses and URLs. */
function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const systemCode = 'code' in error ? String(error.code) : undefined;
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: findSqlState(error) ?? systemCode,
    stackFrames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: summarizeError } }, destination);
}
