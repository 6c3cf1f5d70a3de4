import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toast } from '@/components/ui/toast';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hideToast } from '@/store/toast';

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 8000;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.shown);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => dispatch(hideToast()),
      toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;

  function undo(): void {
    dispatch(hideToast());
    if (toast?.undo) dispatch(toast.undo);
  }

  return (
    <Toast
      message={toast.message}
      action={toast.undo && { title: t('common.undo'), onPress: undo }}
    />
  );
}
