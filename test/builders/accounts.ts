// Builders go through the server's own routes, so the server's tests and the app's share them.
import { randomUUID } from 'node:crypto';
import type { ProfileChanges, SignIn } from '@wellmet/contract/accounts';
import supertest from 'supertest';

export const serverUrl = () => process.env.TEST_SERVER_URL as string;

export const aStranger = () => supertest(serverUrl());

export const anAddress = () => `${randomUUID()}@example.com`;

export async function mailTo(address: string): Promise<{ subject: string; text: string }[]> {
  const surroundings = supertest(process.env.TEST_SURROUNDINGS_URL as string);
  return (await surroundings.get('/mail').query({ to: address })).body;
}

export async function latestCode(address: string) {
  const codes = (await mailTo(address)).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []);
  return codes[0];
}

export async function aCodeFor(email: string) {
  await aStranger().post('/auth/request-code').send({ email }).expect(204);
  return latestCode(email);
}

/** The user, their token, and `get`, `post` and the rest, which send it. */
export async function signIn(email: string) {
  const code = await aCodeFor(email);
  const response = await aStranger().post('/auth/verify').send({ email, code }).expect(200);
  const { token, user }: SignIn = response.body;
  const call = (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string) =>
    aStranger()[method](path).auth(token, { type: 'bearer' });
  return {
    ...user,
    token,
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;
export type UserTraits = ProfileChanges & { email?: string };

/** Signed in, named and public unless the traits say otherwise. */
export async function aUser({
  email = anAddress(),
  ...traits
}: UserTraits = {}): Promise<TestUser> {
  const user = await signIn(email);
  const profile = { name: 'Sam Sample', visibility: 'public', ...traits };
  const { body } = await user.patch('/me').send(profile).expect(200);
  return { ...user, ...body };
}
