import type { Edition } from '@wellmet/contract/editions';
import { selectOpenEdition } from '@/store/saved/editions';
import { useAppSelector } from './use-store';

/** For tabs and for the screens that the navigator offers only while an edition is open. */
export function useOpenEdition(): Edition {
  const edition = useAppSelector(selectOpenEdition);
  if (!edition) throw new Error('No edition is open.');
  return edition;
}
