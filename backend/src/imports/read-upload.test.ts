import { server } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';
import { createUploadReader } from './read-upload.ts';

function tenFilesAtOnce() {
  const readUpload = createUploadReader(server.parts.log);
  const read = (address) => readUpload('attendees', { bytes: Buffer.from(address) });
  const addresses = Array.from({ length: 10 }, (_, index) => `guest${index}@example.com`);
  return { read, addresses, readings: Promise.all(addresses.map(read)) };
}

test('files that arrive together each get their own rows', async () => {
  const { addresses, readings } = tenFilesAtOnce();

  expect((await readings).map(({ rows }) => rows[0].email)).toEqual(addresses);
});

test('an eleventh file is refused until the others have been read', async () => {
  const { read, readings } = tenFilesAtOnce();

  expect(() => read('ana@example.com')).toThrow('Other imports are under way');
  await readings;
  expect((await read('ana@example.com')).rows).toHaveLength(1);
});
