import { ERRORS, type ErrorBody, type ErrorCode } from '@wellmet/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { isDatabaseUnreachable, violatesKey } from '../db/failures.ts';

/** Thrown anywhere to end a request with an error from the catalogue. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message?: string) {
    const [status, usualMessage] = ERRORS[code];
    super(message ?? usualMessage);
    this.code = code;
    this.status = status;
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

export function orNotFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal('not-found');
  return value;
}

export function refuseIfFull(count: number, max: number, things: string): void {
  if (count >= max) throw new Refusal('too-large', `An event can have at most ${max} ${things}.`);
}

/** For `catch`: turns the violation of one named key into a refusal that explains it. */
export function refuseOnKey(
  constraint: string,
  ...refusal: ConstructorParameters<typeof Refusal>
): (error: unknown) => never {
  return (error) => {
    throw violatesKey(error, constraint) ? new Refusal(...refusal) : error;
  };
}

/** How Express and its body parsers report a request that they cannot read. */
interface UnreadableRequest extends Error {
  status: number;
  type?: string;
  limit?: number;
}

function isUnreadableRequest(error: unknown): error is UnreadableRequest {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function refuseUnreadable({ type, limit = 0, message }: UnreadableRequest): Refusal {
  if (type === 'entity.too.large') {
    return new Refusal('too-large', `That is larger than the limit of ${limit / 2 ** 20} MB.`);
  }
  if (type === 'entity.parse.failed') {
    return new Refusal('invalid-input', 'The body is not valid JSON.');
  }
  return new Refusal('invalid-input', `The request could not be read: ${message}.`);
}

function refuseInvalid({ issues }: ZodError): Refusal {
  const sentences = issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  return new Refusal('invalid-input', sentences.join(' '));
}

/** Decides what a caller is told about any error, and logs the ones that are our fault. */
export function refusalFor(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return refuseInvalid(error);
  if (isUnreadableRequest(error)) return refuseUnreadable(error);
  if (violatesKey(error)) return new Refusal('conflict');

  log.error({ err: error }, 'request failed');
  return new Refusal(isDatabaseUnreachable(error) ? 'unavailable' : 'internal');
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = refusalFor(error, log);
    response.status(refusal.status).json(refusal.body);
  };
}
