import { zodResolver } from '@hookform/resolvers/zod';
import { newEdition, type Edition, type NewEdition } from '@wellmet/contract/editions';
import { isTimeZone, wallClockAt } from '@wellmet/contract/time';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditionFields } from '@/components/editions/edition-fields';
import { EditionPoster } from '@/components/editions/edition-poster';
import { InviteCodeCard } from '@/components/editions/invite-code-card';
import { TopicChips, TopicField } from '@/components/editions/new-topics';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Notice } from '@/components/ui/notice';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useEnterEdition } from '@/hooks/use-enter-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { useTopicDraft } from '@/hooks/use-topic-draft';
import { editionsApi } from '@/store/api/editions';
import { keepEdition } from '@/store/saved/editions';

// The id is made once, so that trying again after a lost answer cannot create a second event.
function blankEdition(): NewEdition {
  const phoneZone = getCalendars()[0].timeZone ?? '';
  const timezone = isTimeZone(phoneZone) ? phoneZone : 'UTC';
  const today = wallClockAt(Date.now(), timezone).date;
  return {
    id: randomUUID(),
    name: '',
    city: '',
    startDate: today,
    endDate: today,
    timezone,
    topics: [],
  };
}

function Created({ edition }: { edition: Edition }): ReactNode {
  const { t } = useTranslation();
  const enterEdition = useEnterEdition();
  return (
    <ScrollScreen
      title={t('editions.create.done')}
      footer={<Button title={t('editions.create.open')} onPress={() => enterEdition(edition.id)} />}
    >
      <EditionPoster edition={edition} />
      <InviteCodeCard edition={edition} />
      <Notice
        icon="construct-outline"
        title={t('editions.create.next')}
        text={t('editions.create.nextText')}
      />
    </ScrollScreen>
  );
}

function EditionForm({ onCreated }: { onCreated: (edition: Edition) => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createEdition] = editionsApi.useCreateEditionMutation();
  const [defaultValues] = useState(blankEdition);
  const form = useForm({ resolver: zodResolver(newEdition), defaultValues });
  const { control, handleSubmit } = form;
  const { value: topics = [], onChange: setTopics } = useController({
    control,
    name: 'topics',
  }).field;
  const topicDraft = useTopicDraft(topics, setTopics);
  const guard = useDiscardGuard(useFormState({ control }).isDirty || topicDraft.text !== '');

  const creating = useTask(async (input: NewEdition) => {
    const edition = await createEdition(input).unwrap();
    dispatch(keepEdition(edition));
    onCreated(edition);
  });

  const footer = (
    <>
      <ErrorText message={creating.error} />
      <Button
        title={t('editions.create.action')}
        busy={creating.isRunning}
        onPress={() => topicDraft.add() && handleSubmit(creating.run)()}
      />
    </>
  );

  return (
    <ScrollScreen title={t('editions.create.title')} guard={guard} footer={footer}>
      <FormProvider {...form}>
        <EditionFields />
      </FormProvider>
      <TopicField draft={topicDraft} />
      <TopicChips
        topics={topics}
        onRemove={(removed) => setTopics(topics.filter((topic) => topic !== removed))}
      />
      <Notice icon="shield-checkmark-outline" text={t('editions.create.responsibility')} />
    </ScrollScreen>
  );
}

export function CreateEditionScreen(): ReactNode {
  const [created, setCreated] = useState<Edition>();
  return created ? <Created edition={created} /> : <EditionForm onCreated={setCreated} />;
}
