import { MAX_CONTACT_NOTE_LENGTH, type Contact } from '@wellmet/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { BareInput } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Divider, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { NearLimitCounter } from '@/components/ui/near-limit-counter';
import { SectionLabel, Text } from '@/components/ui/text';
import { useAutosave } from '@/hooks/use-autosave';
import { useAppDispatch } from '@/hooks/use-store';
import { annotateContact } from '@/store/writes/contacts';
import { sizes, spacing } from '@/styles/tokens';

export function NoteCard({ contact }: { contact: Contact }): ReactNode {
  const { person } = contact;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useAutosave(contact.note, (note) =>
    dispatch(annotateContact.queue({ person, changes: { note } })),
  );

  return (
    <Card style={styles.card}>
      <Row wrap spread>
        <SectionLabel>{t('contacts.note.title')}</SectionLabel>
        <Row gap="xs">
          <Icon name="lock-closed" size="sm" color="muted" />
          <Text preset="caption" color="muted">
            {t('contacts.note.private')}
          </Text>
        </Row>
      </Row>
      <BareInput
        aria-label={t('contacts.note.title')}
        placeholder={t('contacts.note.prompt')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_CONTACT_NOTE_LENGTH}
        multiline
        scrollEnabled={false}
        style={styles.note}
      />
      <NearLimitCounter used={text.length} limit={MAX_CONTACT_NOTE_LENGTH} />
      <Divider />
      <SwitchRow
        title={t('contacts.followUp')}
        isOn={contact.followUp}
        onChange={(followUp) => dispatch(annotateContact.queue({ person, changes: { followUp } }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  note: { minHeight: sizes.control * 1.5, paddingVertical: spacing.sm, verticalAlign: 'top' },
});
