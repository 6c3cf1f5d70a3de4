import { useNavigation } from '@react-navigation/native';
import { MAX_INTERESTS, type Interest, type Side } from '@wellmet/contract/interests';
import { filterBySearch } from '@wellmet/contract/search';
import { useState, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { EarlierInterests } from '@/components/interests/earlier-interests';
import { TopicRow } from '@/components/interests/topic-row';
import { DiscardQuestion } from '@/components/shell/discard-question';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { SearchField } from '@/components/ui/field';
import { FooterBar } from '@/components/ui/footer-bar';
import { Column, Row } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { savedInterests } from '@/store/saved/interests';
import { selectInterests } from '@/store/selectors/interests';
import { showToast } from '@/store/toast';
import { saveInterests } from '@/store/writes/interests';
import { textScales } from '@/styles/tokens';

export function InterestsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const edition = useOpenEdition();
  const source = useSavedCopy(savedInterests);
  const saved = useAppSelector(selectInterests);
  const [edited, setEdited] = useState<Interest[]>();
  const [query, setQuery] = useState('');
  const guard = useDiscardGuard(edited !== undefined);

  const interests = edited ?? saved ?? [];
  // Until the saved ones are known, saving could replace interests that the person cannot see.
  const topics = saved ? filterBySearch(edition.topics, query, (topic) => topic) : [];

  function choose(topic: string, side: Side | undefined): void {
    const others = interests.filter((interest) => interest.topic !== topic);
    if (side && others.length >= MAX_INTERESTS) {
      dispatch(showToast({ message: t('interests.full', { max: MAX_INTERESTS }) }));
    } else {
      setEdited(side ? [...others, { topic, side }] : others);
    }
  }

  function save(): void {
    if (edited) dispatch(saveInterests.queue({ editionId: edition.id, interests: edited }));
    guard.release();
    navigation.goBack();
  }

  return (
    <Screen title={t('interests.title')}>
      <PageHeader>
        <Text color="muted" maxFontSizeMultiplier={textScales.fixed}>
          <Trans
            i18nKey="interests.intro"
            components={{
              offer: (
                <Text preset="bodyStrong" color="teal" maxFontSizeMultiplier={textScales.fixed} />
              ),
              seek: (
                <Text preset="bodyStrong" color="brick" maxFontSizeMultiplier={textScales.fixed} />
              ),
            }}
          />
        </Text>
        <SearchField placeholder={t('interests.search')} value={query} onChangeText={setQuery} />
      </PageHeader>
      <List
        topKey={query}
        source={source}
        data={topics}
        keyExtractor={(topic) => topic}
        ListHeaderComponent={
          saved?.length === 0 && !edited ? <EarlierInterests onUse={setEdited} /> : null
        }
        renderItem={({ item: topic, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === topics.length - 1}>
            <TopicRow
              topic={topic}
              side={interests.find((interest) => interest.topic === topic)?.side}
              onChange={choose}
            />
          </CardSlice>
        )}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={query ? t('common.noMatch', { query }) : t('people.empty.noTopics')}
          />
        }
      />
      <FooterBar>
        <Row>
          <Column fill>
            <Text preset="bodyStrong" aria-live="polite">
              {t('interests.chosen', { chosen: interests.length, max: MAX_INTERESTS })}
            </Text>
          </Column>
          <Button grow title={t('common.save')} onPress={save} />
        </Row>
      </FooterBar>
      <DiscardQuestion guard={guard} />
    </Screen>
  );
}
