import { aUser, signIn } from '@wellmet/test/builders/accounts';
import { aPushToken } from '@wellmet/test/builders/announcements';
import { sql } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';

async function tokensOf(user) {
  const rows = await sql(
    'SELECT token FROM push_tokens JOIN sign_ins ON id = sign_in_id WHERE user_id = $1',
    [user.id],
  );
  return rows.map(({ token }) => token);
}

test('registering the same token again keeps one', async () => {
  const user = await aUser();
  const token = await aPushToken(user);

  await aPushToken(user, { token });

  expect(await tokensOf(user)).toEqual([token]);
});

test('a new token replaces the sign-in’s old one', async () => {
  const user = await aUser();
  await aPushToken(user);

  const renewed = await aPushToken(user);

  expect(await tokensOf(user)).toEqual([renewed]);
});

test('signing out takes that phone’s token, and no other', async () => {
  const user = await aUser();
  await aPushToken(user);
  const otherPhone = await aPushToken(await signIn(user.email));

  await user.post('/auth/sign-out');

  expect(await tokensOf(user)).toEqual([otherPhone]);
});

test('a token moves when another account signs in on that phone', async () => {
  const [first, second] = [await aUser(), await aUser()];
  const token = await aPushToken(first);

  await aPushToken(second, { token });

  expect([await tokensOf(first), await tokensOf(second)]).toEqual([[], [token]]);
});

test('a phone can withdraw its token', async () => {
  const user = await aUser();
  await aPushToken(user);

  await user.delete('/me/push-token').expect(204);

  expect(await tokensOf(user)).toEqual([]);
});

test.each([
  [{ token: '' }, 'token: Fill this in.'],
  [{ token: 'a/b' }, 'token: Use the token as the phone issued it.'],
  [{ token: 'a'.repeat(1025) }, 'token: Use at most 1024 characters.'],
  [{ platform: 'web' }, 'platform: Use ios or android.'],
])('a bad registration is refused with its cause (%#)', async (traits, message) => {
  const user = await aUser();

  const response = await user
    .put('/me/push-token')
    .send({ token: 'abc', platform: 'ios', ...traits });

  expect(response.body.error).toEqual({ code: 'invalid-input', message });
});
