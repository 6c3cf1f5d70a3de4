import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const COMPLETE = {
  DATABASE_URL: 'postgres://localhost/wellmet',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  AUTH_SECRET: 'sixteen-characters-or-more',
  PORT: '4000',
};

test.each(Object.keys(COMPLETE))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...COMPLETE, [name]: '' })).toThrow(
    `The setting ${name} is missing.`,
  );
});

test('a short secret is refused', () => {
  expect(() => readSettings({ ...COMPLETE, AUTH_SECRET: 'short' })).toThrow(
    'The setting AUTH_SECRET is not valid.',
  );
});
