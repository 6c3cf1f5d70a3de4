import type { Channel } from '@wellmet/contract/channels';
import { useTranslation } from 'react-i18next';
import { setJoined } from '@/store/writes/channels';
import { useAppDispatch, useAppSelector } from './use-store';

interface Joining {
  /** Names what `toggle` does: "Join General" or "Leave General". */
  label: string;
  isWaiting: boolean;
  toggle: () => void;
}

export function useJoining({ id, editionId, name, joined }: Channel): Joining {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(setJoined.selectWaiting);

  return {
    label: t(joined ? 'channels.leaveLabel' : 'channels.joinLabel', { name }),
    isWaiting: waiting.some((change) => change.id === id),
    toggle: () => dispatch(setJoined.queue({ id, editionId, name, joined: !joined })),
  };
}
