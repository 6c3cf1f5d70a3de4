import { ENTRANCE, placeOf, type RosterEntry } from '@wellmet/contract/check-in-roster';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/check-in/banner';
import { DoorStatus } from '@/components/check-in/door-status';
import { NameMatches } from '@/components/check-in/name-matches';
import { PlaceChip } from '@/components/check-in/place-chip';
import { RefusedScans } from '@/components/check-in/refused-scans';
import { VerdictBanner } from '@/components/check-in/verdict-banner';
import { QrScanner } from '@/components/scanner/qr-scanner';
import { PageHeader } from '@/components/shell/page-header';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDecision } from '@/hooks/use-decision';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { checkInByName, checkInByQrCode } from '@/store/check-in/scanning';
import { savedAgenda } from '@/store/saved/agenda';
import { sizes, spacing } from '@/styles/tokens';

export function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const editionId = useOpenEdition().id;
  const agenda = useAppSelector(savedAgenda.select);
  const { shown, show, clear } = useDecision();
  const [place, setPlace] = useState(ENTRANCE);
  // While there is a query, even an empty one, its matches take the camera's room.
  const [query, setQuery] = useState<string>();
  const settledQuery = useDeferredValue(query);

  const session = agenda?.sessions.find(({ id }) => id === place);
  const door = { editionId, session };
  const isSearching = query !== undefined;

  function choosePlace(chosen: string): void {
    setPlace(chosen);
    clear();
  }

  function stopSearching(): void {
    Keyboard.dismiss();
    setQuery(undefined);
  }

  function checkIn({ id }: RosterEntry): void {
    stopSearching();
    void show(checkInByName(door, id));
  }

  useAndroidBack(isSearching, stopSearching);

  return (
    <>
      <PageHeader
        title={t('shell.tabs.CheckIn')}
        actions={<PlaceChip session={session} onChoose={choosePlace} />}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.page}
      >
        {!isSearching && (
          <>
            <RefusedScans />
            <QrScanner onRead={(text) => show(checkInByQrCode(door, text))} style={styles.camera} />
            {typeof shown === 'string' ? (
              <Banner
                tone="sand"
                icon={shown === 'ready' ? 'qr-code-outline' : 'hourglass-outline'}
                title={t(`checkIn.${shown}.title`)}
                text={t(`checkIn.${shown}.text`)}
              />
            ) : (
              <VerdictBanner decision={shown} onDone={clear} />
            )}
          </>
        )}
        <Row gap="xs">
          <Column fill>
            <SearchField
              placeholder={t('checkIn.search.field')}
              value={query ?? ''}
              onChangeText={setQuery}
              onFocus={() => setQuery(query ?? '')}
            />
          </Column>
          {isSearching && (
            <Button variant="quiet" title={t('common.cancel')} onPress={stopSearching} />
          )}
        </Row>
        {isSearching ? (
          <NameMatches
            query={settledQuery ?? ''}
            place={placeOf(session?.id)}
            onCheckIn={checkIn}
          />
        ) : (
          <DoorStatus session={session} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  camera: { flex: 1, minHeight: sizes.control * 3 },
});
