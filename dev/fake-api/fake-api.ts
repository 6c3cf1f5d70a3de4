import type { SyncAnswer } from '@wellmet/contract/sync';
import { announcementRoutes } from './announcements.ts';
import { chatRoutes } from './chat.ts';
import { doorRoutes } from './door.ts';
import { networkingRoutes } from './networking.ts';
import { programmeRoutes } from './programme.ts';
import { refusal } from './refusal.ts';
import type { FakeData, FakeRequest, FakeRoutes } from './routes.ts';

/** An in-memory stand-in for the server, for screen tests. It holds only the routes they call. */
export interface FakeApi {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  data: FakeData;
  /** A test adds or replaces a route by assigning to it. */
  routes: FakeRoutes;
  /** A slow server never answers, and a forbidding one refuses every write. */
  mood: 'ordinary' | 'slow' | 'unreachable' | 'signed-out' | 'forbidding';
  /** The bodies that a route has been sent. */
  received: (route: string) => unknown[];
  /** Calls to routes that it does not have. Any one of them fails the test. */
  strayCalls: string[];
}

function matchRoute(route: string, call: string): RegExpExecArray | null {
  return new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(call);
}

function neverAnswer({ signal }: RequestInit): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

export function createFakeApi(data: FakeData): FakeApi {
  const calls: { route: string; body: unknown }[] = [];

  async function answer(address: string, init: RequestInit): Promise<Response> {
    if (api.mood === 'slow') return neverAnswer(init);
    if (api.mood === 'unreachable') throw new TypeError('Network request failed');
    if (api.mood === 'signed-out') return refusal('signed-out');
    if (api.mood === 'forbidding' && init.method && !address.endsWith('/sync'))
      return refusal('organizers-only');

    const url = new URL(address);
    const call = `${init.method ?? 'GET'} ${url.pathname}`;
    for (const [route, handle] of Object.entries(api.routes)) {
      const match = matchRoute(route, call);
      if (!match) continue;
      const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : init.body;
      calls.push({ route, body });
      const result = await handle({
        data,
        params: { ...match.groups },
        body,
      });
      if (result === undefined) return new Response(null, { status: 204 });
      return result instanceof Response ? result : new Response(JSON.stringify(result));
    }
    api.strayCalls.push(call);
    throw new Error(`The fake API has no route for ${call}.`);
  }

  /** Answers from each copy's own route, so that a test has only that one to replace. */
  async function answerSync({ body }: FakeRequest): Promise<SyncAnswer> {
    const answers = (body as { copies: { name: string; editionId: string }[] }).copies.map(
      async ({ name, editionId }) => {
        const response = await answer(
          `http://fake${editionId && `/editions/${editionId}`}/${name}`,
          {},
        );
        return response.ok ? { data: await response.json() } : null;
      },
    );
    return { items: await Promise.all(answers) };
  }

  const api: FakeApi = {
    fetch: answer,
    data,
    routes: {
      'POST /sync': answerSync,
      ...networkingRoutes,
      ...programmeRoutes,
      ...doorRoutes,
      ...chatRoutes,
      ...announcementRoutes,
    },
    mood: 'ordinary',
    received: (route) => calls.filter((call) => call.route === route).map(({ body }) => body),
    strayCalls: [],
  };
  return api;
}
