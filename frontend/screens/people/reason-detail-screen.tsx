import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Person } from '@wellmet/contract/people';
import type { Reason } from '@wellmet/contract/reasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonActions } from '@/components/people/person-actions';
import { PersonAvatar } from '@/components/people/person-avatar';
import { ReasonCard } from '@/components/people/reason-card';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { usePersonHere } from '@/hooks/use-person-here';
import { useAppSelector } from '@/hooks/use-store';
import { jobOf, shortNameOf } from '@/locales/phrases';
import { savedMe } from '@/store/saved/accounts';
import { spacing } from '@/styles/tokens';

type Props = StaticScreenProps<{
  person: Person;
  reasons: Reason[];
  /** The reasons were saved with a request, and are not to be brought up to date. */
  asRequested?: boolean;
}>;

export function ReasonDetailScreen({ route: { params } }: Props): ReactNode {
  const { person, asRequested } = params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useAppSelector(savedMe.select);
  const { here, isUnavailable } = usePersonHere(person.id);
  const reasons = asRequested ? params.reasons : (here ?? params).reasons;
  const name = shortNameOf(person);

  if (isUnavailable && !asRequested) {
    return (
      <ScrollScreen title={t('reasons.title', { name })}>
        <Notice tone="sand" icon="eye-off-outline" text={t('people.unavailable')} />
      </ScrollScreen>
    );
  }

  const changeInterests = {
    title: t('reasons.changeInterests'),
    onPress: (): void => navigation.navigate('Interests'),
  };

  return (
    <ScrollScreen
      title={t('reasons.title', { name })}
      footer={!asRequested && <PersonActions person={person} isSuggested={reasons.length > 0} />}
    >
      <Column centered gap="xs">
        <Row gap="none">
          <PersonAvatar person={me} size="lg" ringed />
          <View style={styles.overlap}>
            <PersonAvatar person={person} size="lg" ringed />
          </View>
        </Row>
        <Text preset="heading" centered>
          {person.name}
        </Text>
        <Text preset="caption" color="muted" centered>
          {jobOf(person)}
        </Text>
      </Column>

      {asRequested && <Notice tone="sand" icon="time-outline" text={t('reasons.asRequested')} />}
      {reasons.length === 0 && (
        <Notice tone="sand" icon="pricetags-outline" text={t('people.whyNot.noTopic', { name })} />
      )}
      {reasons.map((reason) => (
        <ReasonCard key={reason.topic} reason={reason} name={name} />
      ))}

      <Notice
        icon="shield-checkmark-outline"
        title={t('reasons.nothingElse')}
        text={t('reasons.nothingElseText')}
        action={asRequested ? undefined : changeInterests}
      />
      {!asRequested && (
        <Notice
          tone="sand"
          icon="list-outline"
          title={t('reasons.order')}
          text={t('reasons.orderText')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  overlap: { marginLeft: -spacing.md },
});
