import type { ErrorCode } from '@wellmet/contract/errors';
import { t } from 'i18next';

export interface ApiFailure {
  /** The HTTP status, or 0 when no answer came. */
  status: number;
  code?: ErrorCode;
  message: string;
}

export const NOT_MODIFIED = 304;

export function noAnswer(): ApiFailure {
  return { status: 0, message: t('common.needsConnection') };
}

export function asFailure(error: unknown): ApiFailure {
  const isFailure = typeof error === 'object' && error !== null && 'status' in error;
  return isFailure ? (error as ApiFailure) : { status: 400, message: t('common.unexpected') };
}

/** The sentence to show for anything that a call or a service threw. */
export function messageOf(error: unknown): string {
  return asFailure(error).message;
}

/** Whether sending the same thing again soon could succeed. */
export function isPassing({ status, code }: ApiFailure): boolean {
  return status === 0 || status >= 500 || (status === 429 && code !== 'daily-limit');
}
