import type { Contact } from '@wellmet/contract/contacts';
import type { Person } from '@wellmet/contract/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockSheet } from '@/components/blocks/block-sheet';
import { ReportSheet } from '@/components/reports/report-sheet';
import { IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ConfirmSheet, Sheet } from '@/components/ui/sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { removeContact } from '@/store/writes/contacts';

interface Props {
  person: Person;
  contact?: Contact;
  /** Called once the user has asked to remove or block them. */
  onParting: () => void;
}

export function PersonMenu({ person, contact, onParting }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'menu' | 'remove' | 'report' | 'block'>();
  const close = (): void => setSheet(undefined);
  const name = shortNameOf(person);

  function remove(): void {
    dispatch(removeContact.queue({ person }));
    close();
    onParting();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="white"
        label={t('common.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={person.name} onClose={close}>
          <RowCard>
            <ListRow
              icon="flag-outline"
              title={t('people.report')}
              onPress={() => setSheet('report')}
            />
            {contact && (
              <ListRow
                danger
                icon="person-remove-outline"
                title={t('contacts.remove.action')}
                onPress={() => setSheet('remove')}
              />
            )}
            <ListRow
              danger
              icon="ban-outline"
              title={t('blocks.block')}
              onPress={() => setSheet('block')}
            />
          </RowCard>
        </Sheet>
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('contacts.remove.question', { name })}
          text={t(contact?.ended ? 'contacts.remove.endedText' : 'contacts.remove.text', { name })}
          confirm={{ title: t('contacts.remove.action'), onPress: remove }}
          onClose={close}
        />
      )}
      {sheet === 'report' && <ReportSheet person={person} onClose={close} />}
      {sheet === 'block' && <BlockSheet person={person} onBlocking={onParting} onClose={close} />}
    </>
  );
}
