import { MAX_TOPIC_LENGTH } from '@wellmet/contract/editions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { blankTopic } from '@/components/edition-editor/blanks';
import { EditorList } from '@/components/edition-editor/editor-list';
import { NameSheet } from '@/components/edition-editor/name-sheet';
import { TopicField } from '@/components/editions/new-topics';
import { DiscardQuestion } from '@/components/shell/discard-question';
import { EmptyState } from '@/components/ui/states';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useItemWrites } from '@/hooks/use-item-writes';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { useTopicDraft } from '@/hooks/use-topic-draft';
import { savedTopics } from '@/store/saved/edition-editor';
import { selectEditedTopics } from '@/store/selectors/manage';
import { topicWrites } from '@/store/writes/edition-editor';

export function EditTopicsScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedTopics);
  const topics = useAppSelector(selectEditedTopics);
  const writes = useItemWrites(topicWrites);
  const draft = useTopicDraft(
    topics.map(({ name }) => name),
    (names) => writes.save({ ...blankTopic(), name: names.at(-1) ?? '' }),
  );
  const guard = useDiscardGuard(draft.text !== '');
  const [openId, setOpenId] = useState<string>();
  const opened = topics.find(({ id }) => id === openId);
  // A new topic cannot be edited before the server has given it its id.
  const onServer = new Set(source.data?.items.map(({ id }) => id));

  function open(id: string): void {
    setOpenId(id);
    // People declare topics all the time, and deleting one has to say how many did.
    void source.refresh();
  }

  return (
    <>
      <EditorList
        title={t('manage.topics.title')}
        source={source}
        items={topics}
        writes={topicWrites}
        rowOf={({ id, declaredBy }) => ({
          detail: t('manage.topics.declared', { count: declaredBy }),
          onPress: onServer.has(id) ? () => open(id) : undefined,
        })}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('manage.topics.empty')}
            text={t('manage.topics.emptyText')}
          />
        }
      >
        <TopicField draft={draft} />
      </EditorList>
      {opened && (
        <NameSheet
          title={t('manage.topics.edit')}
          hint={t('manage.topics.renameHint')}
          item={opened}
          siblings={topics}
          maxLength={MAX_TOPIC_LENGTH}
          deletion={{
            title: t('manage.topics.delete'),
            text: t('manage.topics.deleteText', { count: opened.declaredBy }),
            onDelete: () => writes.remove(opened),
          }}
          onSave={(renamed) => writes.save(renamed, opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
      <DiscardQuestion guard={guard} />
    </>
  );
}
