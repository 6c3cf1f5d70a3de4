import type { Contact } from '@wellmet/contract/contacts';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { RowCard } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { showToast } from '@/store/toast';
import { setEmailShared } from '@/store/writes/contacts';

export function EmailCard({
  contact: { person, email, shareEmail },
}: {
  contact: Contact;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(setEmailShared.selectWaiting).find(
    (change) => change.person.id === person.id,
  );
  const name = shortNameOf(person);

  function write(address: string): void {
    const recipient = encodeURIComponent(address).replace('%40', '@');
    openURL(`mailto:${recipient}`).catch(() =>
      dispatch(showToast({ message: t('contacts.email.noMailApp') })),
    );
  }

  // A second tap takes back a change that is still waiting.
  function toggleSharing(): void {
    const wanted = waiting?.changes.shareEmail ?? shareEmail;
    dispatch(setEmailShared.queue({ person, changes: { shareEmail: !wanted } }));
  }

  return (
    <RowCard>
      {email !== null && (
        <ListRow
          icon="mail-outline"
          title={email}
          detail={t('contacts.email.shared', { name })}
          onPress={() => write(email)}
        />
      )}
      <SwitchRow
        title={t('contacts.email.share', { name })}
        isOn={shareEmail}
        onChange={toggleSharing}
      >
        {waiting && waiting.changes.shareEmail !== shareEmail && <WaitingTag />}
      </SwitchRow>
    </RowCard>
  );
}
