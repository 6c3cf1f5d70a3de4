import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { ErrorBody } from '@wellmet/contract/errors';
import { t } from 'i18next';
import { selectHasNetwork, serverAnswered, serverFellSilent } from '../reachability';
import { selectToken, signedOut } from '../sign-in';
import { showToast } from '../toast';
import type { RootState, StoreExtra } from '../types';
import { noAnswer, NOT_MODIFIED, type ApiFailure } from './failure';

const NO_CONTENT = 204;

/** How long the server may stay silent before the Offline bar shows, and before the call ends. */
const PATIENCE = {
  usual: { slowMs: 3000, giveUpMs: 15_000 },
  long: { slowMs: 300_000, giveUpMs: 300_000 },
};

export interface Call {
  path: string;
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, string | null | undefined>;
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  /** The version that the phone already holds. */
  etag?: string;
  /** For a call that ends a sign-in, whose answer counts even if the phone is signed out by then. */
  endingToken?: string;
  patience?: keyof typeof PATIENCE;
}

export type CallServer = BaseQueryFn<Call, unknown, ApiFailure, object, { etag?: string }>;

interface Answer {
  status: number;
  body: unknown;
  etag?: string;
  clockOffsetMs: number;
}

function urlOf(serverUrl: string, { path, params = {} }: Call): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) if (value) query.append(name, value);
  const search = query.toString();
  return serverUrl + path + (search && `?${search}`);
}

function requestOf({ method, body, etag }: Call, token?: string): RequestInit {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (etag) {
    headers['If-None-Match'] = etag;
    // Without a Cache-Control of our own, fetch adds "no-cache", which rules out a 304.
    headers['Cache-Control'] = 'max-age=0';
  }
  if (body === undefined) return { method, headers };

  const isBytes = body instanceof Uint8Array;
  headers['Content-Type'] = isBytes ? 'application/octet-stream' : 'application/json';
  return { method, headers, body: isBytes ? (body as BodyInit) : JSON.stringify(body) };
}

async function fetchAnswer(
  { services }: StoreExtra,
  call: Call,
  token: string | undefined,
  onSlow: () => void,
): Promise<Answer> {
  const { slowMs, giveUpMs } = PATIENCE[call.patience ?? 'usual'];
  const abort = new AbortController();
  const slowTimer = setTimeout(onSlow, slowMs);
  let giveUpTimer = setTimeout(() => abort.abort(), giveUpMs);
  try {
    const request = { ...requestOf(call, token), signal: abort.signal };
    const response = await services.fetch(urlOf(services.serverUrl, call), request);
    const clockOffsetMs = Date.parse(response.headers.get('Date') ?? '') - Date.now();

    // Once the answer has begun, a large one gets the time it needs on a slow network.
    clearTimeout(slowTimer);
    clearTimeout(giveUpTimer);
    giveUpTimer = setTimeout(() => abort.abort(), PATIENCE.long.giveUpMs);
    const text = await response.text();

    const { status } = response;
    const etag = response.headers.get('ETag') ?? undefined;
    // On Android an answer that was cut off still resolves. It then fails to parse, even if empty.
    const hasBody = status !== NO_CONTENT && status !== NOT_MODIFIED;
    return { status, body: hasBody ? JSON.parse(text) : null, etag, clockOffsetMs };
  } finally {
    clearTimeout(slowTimer);
    clearTimeout(giveUpTimer);
  }
}

// A Wi-Fi login page or a proxy can answer in the server's place. Its refusal must neither sign
// anyone out nor fail queued work, so only our own error shape counts as one.
function isFromOurServer({ status, body }: Answer): boolean {
  return status < 400 || Boolean((body as Partial<ErrorBody> | null)?.error?.code);
}

export const callServer: CallServer = async (call, { dispatch, getState, extra }) => {
  const state = (): RootState => getState() as RootState;
  if (!selectHasNetwork(state())) return { error: noAnswer() };

  const token = call.endingToken ?? selectToken(state());
  const onSilence = (): void => void dispatch(serverFellSilent());
  const answer = await fetchAnswer(extra as StoreExtra, call, token, onSilence).catch(() => null);

  // An answer meant for an earlier sign-in must not reach this one.
  const isCurrent = selectToken(state()) === token;
  if (!isCurrent && !call.endingToken) return { error: { status: 401, message: '' } };

  if (!answer || !isFromOurServer(answer)) {
    onSilence();
    return { error: noAnswer() };
  }

  const { status, body, etag, clockOffsetMs } = answer;
  const error = status >= 400 ? (body as ErrorBody).error : undefined;
  dispatch(error?.code === 'unavailable' ? serverFellSilent() : serverAnswered({ clockOffsetMs }));

  if (status === 401 && token && isCurrent) {
    dispatch(signedOut({ keepUnsent: true }));
    dispatch(showToast({ message: t('signIn.ended') }));
  }
  if (error) return { error: { status, ...error } };
  if (status === NOT_MODIFIED) return { error: { status, message: '' } };
  return { data: body, meta: { etag } };
};
