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
  ['ENCRYPTION_KEY', ''],
  ['ENCRYPTION_KEY', 'c2hvcnQ='],
  ['APP_URL', 'http://app.example.org'],
  ['API_URL', 'http://api.example.org'],
  ['DATABASE_URL', 'postgres://db.example.org/ranzen'],
])('rejects %s="%s" by name', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
