import type { Test } from 'supertest';
import type { TestClass } from '../testClasses.ts';
import type { TestUser } from '../testUsers.ts';
import type { Operation } from './apiDocument.ts';
import type { OperationRequest } from './operationCase.ts';
import { getOperationCase } from './table.ts';

/** Returns a user of `testClass` who may call `operation`. */
export function getAllowedUser(operation: Operation, testClass: TestClass): TestUser {
  return getOperationCase(operation).statuses.admin === 403 ? testClass.parent : testClass.admin;
}

function encodeParameter(value: unknown): string {
  // UTF-8 encoding replaces unpaired surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value));
}

export function sendOperationRequest(api: TestUser['api'], operation: Operation, request: OperationRequest): Test {
  const { params = {}, query = {}, headers = {}, body } = request;
  const path = operation.path.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeParameter(params[name]));
  const queryPairs = Object.entries(query).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const encodedHeaders = Object.entries(headers).map(([name, value]) => [name, encodeParameter(value)] as const);
  const test = api[operation.method](`${path}?${queryPairs.join('&')}`).set(Object.fromEntries(encodedHeaders));
  if (body === undefined) {
    return test;
  }
  return Buffer.isBuffer(body)
    ? test.type('application/octet-stream').send(body)
    : test.type('json').send(JSON.stringify(body));
}
