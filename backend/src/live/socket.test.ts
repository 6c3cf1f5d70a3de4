import { once } from 'node:events';
import { aUser } from '@wellmet/test/builders/accounts';
import { aListener, aSocket } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

test.each([undefined, 'made-up'])('a socket with the token %s is turned away', async (token) => {
  const [error] = await once(aSocket(token), 'connect_error');

  expect(error.message).toBe('signed-out');
});

test('signing out closes the socket of that sign-in', async () => {
  const user = await aUser();
  const { socket } = await aListener(user);

  await user.post('/auth/sign-out');

  await expect.poll(() => socket.connected).toBe(false);
});
