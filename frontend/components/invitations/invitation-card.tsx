import type { EditionPreview } from '@wellmet/contract/editions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAboutYou } from '@/components/accounts/about-you-sheet';
import { TermsSheet } from '@/components/editions/terms-sheet';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { datesAndCityOf } from '@/locales/phrases';
import { invitationsApi } from '@/store/api/invitations';
import { dismissInvitation } from '@/store/writes/invitations';
import { colors, spacing } from '@/styles/tokens';

export function InvitationCard({ edition }: { edition: EditionPreview }): ReactNode {
  const { id, name } = edition;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const aboutYou = useAboutYou();
  const [accept] = invitationsApi.useAcceptInvitationMutation();
  const [sheet, setSheet] = useState<'accept' | 'dismiss'>();
  const isDismissing = useAppSelector((state) =>
    dismissInvitation.selectWaiting(state).some(({ editionId }) => editionId === id),
  );

  const close = (): void => setSheet(undefined);

  function dismiss(): void {
    close();
    dispatch(dismissInvitation.queue({ editionId: id, name }));
  }

  return (
    <Card style={styles.unanswered}>
      <Tag tone="blush" icon="mail-outline" title={t('invitations.tag')} />
      <Column>
        <Text preset="heading">{name}</Text>
        <Text preset="caption" color="muted">
          {datesAndCityOf(edition)}
        </Text>
      </Column>
      {isDismissing ? (
        <WaitingTag />
      ) : (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            title={t('invitations.dismiss')}
            aria-label={t('invitations.dismissNamed', { name })}
            onPress={() => setSheet('dismiss')}
          />
          <Button
            grow
            title={t('invitations.accept')}
            aria-label={t('invitations.acceptNamed', { name })}
            onPress={() => aboutYou.before(() => setSheet('accept'))}
          />
        </Row>
      )}
      {aboutYou.sheet}
      {sheet === 'accept' && (
        <TermsSheet edition={edition} join={() => accept(id).unwrap()} onClose={close} />
      )}
      {sheet === 'dismiss' && (
        <ConfirmSheet
          title={t('invitations.dismissQuestion')}
          text={t('invitations.dismissText')}
          confirm={{ title: t('invitations.dismiss'), onPress: dismiss }}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  unanswered: { marginBottom: spacing.md, borderColor: colors.coral },
});
