import { ERRORS, type ErrorBody, type ErrorCode } from '@wellmet/contract/errors';

export function refusal(code: ErrorCode): Response {
  const [status, message] = ERRORS[code];
  const body: ErrorBody = { error: { code, message } };
  return new Response(JSON.stringify(body), { status });
}
