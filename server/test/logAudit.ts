import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Logger } from 'pino';
import { createLogger } from '../src/logging/logger.ts';
import { listFields } from './fieldPaths.ts';

const ERROR_LEVEL = '"level":50';
// Shorter values also occur in the server's own messages.
const MIN_SENSITIVE_LENGTH = 5;
const SENSITIVE_FIELD = /(password|token|code|email|url|text|title|body|details|description|displayName)$/i;
const SENSITIVE_PATTERNS = [
  /\w@[\w-]+\.\w/, // An e-mail address
  /(?<![\w-])[\w-]{43}(?![\w-])/, // A token from generateToken
  /\b(https?|webcal|postgres):\/\//,
  /\b(Bearer|Basic) /,
  /\$argon2/,
];

export interface LogAudit {
  /** Records at debug level, and prints errors. */
  logger: Logger;
  /** Collects the secrets and user text of each JSON request to `httpServer`. */
  watchRequests(httpServer: Server): void;
  /** Returns the logged values that contain a collected value or look like a secret. */
  findLeaks(): string[];
}

function listTextFields(value: unknown): [path: string, text: string][] {
  return listFields(value).flatMap(([path, field]) => (typeof field === 'string' ? [[path, field]] : []));
}

export function createLogAudit(): LogAudit {
  const loggedTexts = new Set<string>();
  const sensitiveTexts = new Set<string>();

  function recordLine(line: string): void {
    for (const [path, text] of listTextFields(JSON.parse(line))) {
      if (path !== 'requestId' && path !== 'hostname') {
        loggedTexts.add(text);
      }
    }
    if (line.includes(ERROR_LEVEL)) {
      process.stderr.write(line);
    }
  }

  function recordBody(body: unknown): void {
    for (const [path, text] of listTextFields(body)) {
      if (SENSITIVE_FIELD.test(path) && text.trim().length >= MIN_SENSITIVE_LENGTH) {
        sensitiveTexts.add(text);
      }
    }
  }

  function isLeak(loggedText: string): boolean {
    const containsSensitiveText = [...sensitiveTexts].some((text) => loggedText.includes(text));
    return containsSensitiveText || SENSITIVE_PATTERNS.some((pattern) => pattern.test(loggedText));
  }

  return {
    logger: createLogger('debug', { write: recordLine }),
    watchRequests(httpServer) {
      httpServer.on('request', (request: IncomingMessage & { body?: unknown }, response: ServerResponse) =>
        response.on('close', () => recordBody(request.body)),
      );
    },
    findLeaks: () => [...loggedTexts].filter(isLeak),
  };
}
