import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { claimTap, openEditionIfJoined } from '@/store/push/thunks';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

/** Opens the announcement behind a tapped notification. For the screen at the bottom of the stack. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.onOpen((link) => {
        if (!dispatch(claimTap(link.announcementId))) return;
        // A screen on top may hold a half-filled form, whose edition must not change under it.
        if (navigation.isFocused()) dispatch(openEditionIfJoined(link.editionId));
        navigation.navigate('Announcement', link);
      }),
    [dispatch, navigation, push],
  );
}
