import { shallowEqual } from 'react-redux';
import { selectStanding, type Standing } from '@/store/selectors/connections';
import { useAppSelector } from './use-store';

export function useStanding(personId: string): Standing {
  return useAppSelector((state) => selectStanding(state, personId), shallowEqual);
}
