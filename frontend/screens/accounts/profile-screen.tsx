import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfilePage } from '@/components/accounts/profile-page';
import { ScrollPage, ScrollScreen } from '@/components/shell/scroll-screen';
import { useOpenEdition } from '@/hooks/use-open-edition';

export function ProfileTab(): ReactNode {
  const edition = useOpenEdition();
  return (
    <ScrollPage>
      <ProfilePage edition={edition} />
    </ScrollPage>
  );
}

/** The same page, opened from My events. */
export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('profile.title')}>
      <ProfilePage />
    </ScrollScreen>
  );
}
