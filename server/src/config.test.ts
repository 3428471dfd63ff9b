import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/ranzen',
  APP_URL: 'https://app.example.org/',
  API_URL: 'https://api.example.org',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'ranzen@example.org',
  OPERATOR_NAME: 'Operator',
  OPERATOR_POSTAL_ADDRESS: 'Street 1',
  OPERATOR_EMAIL: 'operator@example.org',
};

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it.each([
  ['DATABASE_URL', 'postgres:///ranzen?host=/var/run/postgresql&user=ranzen'],
  ['DATABASE_URL', 'postgres://db.example.org/ranzen?sslmode=verify-full'],
  ['S3_ENDPOINT', 'http://127.0.0.1:8333'],
])('accepts %s="%s"', (name, value) => {
  expect(parseConfig({ ...ENVIRONMENT, [name]: value })[name]).toBe(value);
});

it.each([
  ['ENCRYPTION_KEY', ''],
  ['ENCRYPTION_KEY', 'c2hvcnQ='],
  ['APP_URL', 'http://app.example.org'],
  ['API_URL', 'http://api.example.org'],
  ['DATABASE_URL', 'postgres://db.example.org/ranzen'],
  ['DATABASE_URL', 'postgres:///ranzen?host=db.example.org'],
  ['S3_ENDPOINT', 'http://s3.example.org'],
])('rejects %s="%s" by name', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
