import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import type { TopicDraft } from '@/hooks/use-topic-draft';

/** The box that a topic is typed into. */
export function TopicField({ draft }: { draft: TopicDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={t('editions.topics.label')}
      hint={t('editions.topics.hint')}
      placeholder={t('editions.topics.example')}
      error={draft.error}
      value={draft.text}
      onChangeText={draft.setText}
      onSubmitEditing={draft.add}
      submitBehavior="submit"
      enterKeyHint="next"
      trailing={
        <IconButton icon="add-circle" label={t('editions.topics.add')} onPress={draft.add} />
      }
    />
  );
}

interface TopicChipsProps {
  topics: string[];
  onRemove: (topic: string) => void;
}

export function TopicChips({ topics, onRemove }: TopicChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap lineGap="none">
      {topics.map((name) => (
        <Chip
          key={name}
          icon="close"
          title={name}
          aria-label={t('common.removeNamed', { name })}
          onPress={() => onRemove(name)}
        />
      ))}
    </Row>
  );
}
