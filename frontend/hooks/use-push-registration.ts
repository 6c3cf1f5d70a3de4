import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectPushPermission } from '@/store/push/slice';
import { changePushToken, checkPushPermission } from '@/store/push/thunks';
import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

/** Sees that the server has this phone's token exactly while notifications are allowed. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);

  useEffect(() => {
    void dispatch(checkPushPermission());
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'active') void dispatch(checkPushPermission());
    });
    return () => appState.remove();
  }, [dispatch]);

  useEffect(() => {
    if (permission === 'denied') dispatch(changePushToken(null));
    if (permission !== 'granted') return;
    return push.onRegister((token) => dispatch(changePushToken(token)));
  }, [dispatch, push, permission]);
}
