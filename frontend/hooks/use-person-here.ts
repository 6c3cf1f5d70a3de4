import { skipToken } from '@reduxjs/toolkit/query';
import type { Suggestion } from '@wellmet/contract/suggestions';
import { asFailure } from '@/store/api/failure';
import { peopleApi } from '@/store/api/people';
import { selectOpenEditionId } from '@/store/choices';
import { useAppSelector } from './use-store';

interface PersonHere {
  /** How they stand at the open edition right now. Absent offline and until it is known. */
  here?: Suggestion;
  /** The server does not show them at this edition. */
  isUnavailable: boolean;
}

export function usePersonHere(userId: string): PersonHere {
  const editionId = useAppSelector(selectOpenEditionId);
  const { currentData, error } = peopleApi.usePersonQuery(
    editionId ? { editionId, userId } : skipToken,
  );
  const isUnavailable = error !== undefined && asFailure(error).status === 404;
  return { here: isUnavailable ? undefined : currentData, isUnavailable };
}
