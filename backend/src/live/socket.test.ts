import { once } from 'node:events';
import { aUser } from '@wellmet/test/builders/accounts';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { server } from '@wellmet/test/server/setup';
import { aListener, aSocket } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';
import { rooms } from './rooms.ts';

function duringHandshakeOf(user, act) {
  server.parts.live.io.use(async (socket, next) => {
    if (socket.handshake.auth.token === user.token) await act();
    next();
  });
}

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

test('signing out closes a socket that is still in its handshake', async () => {
  const user = await aUser();
  duringHandshakeOf(user, () => user.post('/auth/sign-out'));

  const [reason] = await once(aSocket(user.token), 'disconnect');

  expect(reason).toBe('io server disconnect');
});

test('leaving an edition takes a socket that is still in its handshake out of it', async () => {
  const edition = await anEdition();
  const user = await anAttendee(edition);
  duringHandshakeOf(user, () => user.delete(`${edition.path}/membership`));

  await aListener(user);

  const listeners = server.parts.live.io.in(rooms.edition(edition.id));
  await expect.poll(() => listeners.fetchSockets()).toHaveLength(0);
});
