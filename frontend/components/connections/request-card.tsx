import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonLink } from '@/components/people/person-link';
import { SavedReasons } from '@/components/people/saved-reasons';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/styles/tokens';
import { AcceptButton } from './accept-button';
import { DeclineButton } from './decline-button';

export function RequestSummary({ request }: { request: ConnectionRequest }): ReactNode {
  const { person, edition, note, reasons } = request;
  const { t } = useTranslation();
  return (
    <>
      <Text preset="caption" color="muted">
        {t('connections.wantsToConnect', { name: edition.name })}
      </Text>
      {note !== '' && <Text>{t('common.quoted', { text: note })}</Text>}
      <SavedReasons person={person} reasons={reasons} />
    </>
  );
}

export function RequestCard({ request }: { request: ConnectionRequest }): ReactNode {
  return (
    <Card style={styles.unanswered}>
      <PersonLink person={request.person} reasons={request.reasons} />
      <RequestSummary request={request} />
      <Row wrap>
        <DeclineButton request={request} />
        <AcceptButton request={request} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unanswered: { borderColor: colors.coral },
});
