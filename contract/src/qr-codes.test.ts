import { expect, test } from 'vitest';
import { connectQrText, readQrText } from './qr-codes.ts';

const TOKEN = '0123456789abcdef0123456789abcdef';

test.each([
  [connectQrText(TOKEN), { kind: 'connect', connectCode: TOKEN }],
  [TOKEN, { kind: 'badge', badgeToken: TOKEN }],
  ['https://example.com/menu', { kind: 'foreign' }],
])('%s is read as %j', (text, content) => {
  expect(readQrText(text)).toEqual(content);
});
