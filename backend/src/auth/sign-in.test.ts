import {
  aCodeFor,
  anAddress,
  aStranger,
  aUser,
  latestCode,
  signIn,
} from '@wellmet/test/builders/accounts';
import { sql } from '@wellmet/test/server/setup';
import { describe, expect, test } from 'vitest';

const requestCode = (email) => aStranger().post('/auth/request-code').send({ email });
const verify = (email, code) => aStranger().post('/auth/verify').send({ email, code });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function statusesOf(count, call) {
  const responses = await Promise.all(Array.from({ length: count }, call));
  return responses.map(({ status }) => status);
}

describe('a code', () => {
  test('signs a new person in, visible to nobody', async () => {
    const user = await signIn(anAddress());

    expect((await user.get('/me')).body).toMatchObject({ email: user.email, visibility: 'nobody' });
  });

  test('reaches the same account however the address is typed', async () => {
    const user = await aUser({ email: 'johndoe@example.com' });
    await requestCode('  JohnDoe@Example.com ');

    const { body } = await verify('JOHNDOE@example.com', await latestCode(user.email));

    expect(body.user.id).toBe(user.id);
  });

  test('is asked for with the same answer for known and unknown addresses', async () => {
    const known = await requestCode((await aUser()).email);
    const unknown = await requestCode(anAddress());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test('that is wrong answers 400', async () => {
    const email = anAddress();

    const { status, body } = await verify(email, otherThan(await aCodeFor(email)));

    expect([status, body.error.code]).toEqual([400, 'wrong-code']);
  });

  test('works once, even when sent four times at once', async () => {
    const email = anAddress();
    const code = await aCodeFor(email);

    const statuses = await statusesOf(4, () => verify(email, code));

    expect(statuses.sort()).toEqual([200, 400, 400, 400]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes answers %i', async (minutes, status) => {
    const email = anAddress();
    const code = await aCodeFor(email);
    await sql('UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)', [
      minutes,
    ]);

    expect((await verify(email, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses answers %i', async (guesses, status) => {
    const email = anAddress();
    const code = await aCodeFor(email);
    await statusesOf(guesses, () => verify(email, otherThan(code)));

    expect((await verify(email, code)).status).toBe(status);
  });

  test('is compared only five times under twenty simultaneous guesses', async () => {
    const email = anAddress();
    const code = await aCodeFor(email);

    await statusesOf(20, () => verify(email, otherThan(code)));

    expect(await sql('SELECT guesses FROM sign_in_codes WHERE email = $1', [email])).toEqual([
      { guesses: 5 },
    ]);
  });

  test('is not stored as it was sent', async () => {
    const email = anAddress();
    const code = await aCodeFor(email);

    const [row] = await sql('SELECT * FROM sign_in_codes WHERE email = $1', [email]);

    expect(Object.values(row)).not.toContain(code);
  });
});

describe('an address', () => {
  test('gets five codes an hour, even when they are asked for at once', async () => {
    const email = anAddress();

    const statuses = await statusesOf(8, () => requestCode(email));

    expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
  });

  test('has its codes counted afresh after signing in', async () => {
    const email = anAddress();
    await statusesOf(4, () => requestCode(email));
    await signIn(email);

    expect((await requestCode(email)).status).toBe(204);
  });

  test('gets 25 of 40 simultaneous wrong guesses', async () => {
    const email = anAddress();
    const code = await aCodeFor(email);

    const statuses = await statusesOf(40, () => verify(email, otherThan(code)));

    expect(statuses.filter((status) => status === 400)).toHaveLength(25);
  });

  test('does not win its guesses back with a new code', async () => {
    const email = anAddress();
    await statusesOf(25, () => verify(email, '000000'));

    expect((await verify(email, await aCodeFor(email))).status).toBe(429);
  });
});

describe('a sign-in', () => {
  test('is not stored with its token', async () => {
    const user = await aUser();

    expect(JSON.stringify(await sql('SELECT * FROM sign_ins'))).not.toContain(user.token);
  });

  test.each([
    [179, 200],
    [181, 401],
  ])('after %i days answers %i', async (days, status) => {
    const user = await aUser();
    await sql('UPDATE sign_ins SET expires_at = expires_at - make_interval(days => $1)', [days]);

    expect((await user.get('/me')).status).toBe(status);
  });

  test('ends on signing out', async () => {
    const user = await aUser();

    await user.post('/auth/sign-out').expect(204);

    expect((await user.get('/me')).status).toBe(401);
  });

  test('outlasts signing out on another phone', async () => {
    const user = await aUser();

    await (await signIn(user.email)).post('/auth/sign-out');

    expect((await user.get('/me')).status).toBe(200);
  });
});
