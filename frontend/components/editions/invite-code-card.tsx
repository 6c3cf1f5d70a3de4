import type { Edition } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { colors, radii, spacing, textScales } from '@/styles/tokens';

interface Props {
  edition: Edition;
  /** Buttons beside Share. */
  children?: ReactNode;
}

export function InviteCodeCard({ edition: { name, inviteCode = '' }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const sharing = useTask(() => files.shareText(t('editions.shareMessage', { name, inviteCode })));

  return (
    <Card>
      <SectionLabel>{t('editions.inviteCode')}</SectionLabel>
      <Text
        preset="code"
        color="teal"
        selectable
        maxFontSizeMultiplier={textScales.fixed}
        aria-label={[...inviteCode].join(' ')}
        style={styles.code}
      >
        {inviteCode}
      </Text>
      <ErrorText message={sharing.error} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="share-outline"
          title={t('editions.shareCode')}
          onPress={sharing.run}
        />
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.lg, borderRadius: radii.tag, backgroundColor: colors.sand },
});
