import type { Report, ReportAction } from '@wellmet/contract/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from '@/components/chat/quote';
import { timeOrDayOf } from '@/components/chat/wording';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/text';
import type { Calendar } from '@/hooks/use-calendar';
import { useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import { resolveReport } from '@/store/writes/reports';

const VARIANTS = {
  dismiss: 'secondary',
  'remove-message': 'primary',
  'remove-member': 'quietDanger',
} as const;

function actionsFor({ message }: Report): ReportAction[] {
  const hasMessage = message !== null && !message.removed;
  return hasMessage ? ['dismiss', 'remove-message', 'remove-member'] : ['dismiss', 'remove-member'];
}

function ReportedMessage({ message }: { message: NonNullable<Report['message']> }): ReactNode {
  const { body, channelName: name, removed } = message;
  const { t } = useTranslation();
  const place = name === null ? t('reports.inDirect') : t('reports.inChannel', { name });
  return (
    <Column gap="xs">
      <SectionLabel>{joinFacts(place, removed && t('reports.alreadyRemoved'))}</SectionLabel>
      {body !== '' && <Quote text={body} />}
    </Column>
  );
}

interface Props {
  report: Report;
  calendar: Calendar;
  onAction: (action: ReportAction) => void;
}

export function ReportCard({ report, calendar, onAction }: Props): ReactNode {
  const { id, reported, message, note, createdAt } = report;
  const { name, company, isMember } = reported;
  const { t } = useTranslation();
  const waiting = useAppSelector(resolveReport.selectWaiting);

  const buttons = actionsFor(report).map((action) => {
    const title = t(`reports.actions.${action}.title`);
    return (
      <Button
        key={action}
        grow
        variant={VARIANTS[action]}
        title={title}
        aria-label={t('reports.actionLabel', { action: title, name })}
        onPress={() => onAction(action)}
      />
    );
  });

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <Avatar name={name} />
          <Column fill>
            <Text preset="heading">{name}</Text>
            <Text preset="caption" color="muted">
              {joinFacts(
                isMember ? company : t('reports.notMember'),
                timeOrDayOf(createdAt, calendar),
              )}
            </Text>
          </Column>
        </Row>
        {message && <ReportedMessage message={message} />}
        <Column gap="xs">
          <SectionLabel>{t('reports.noteLabel')}</SectionLabel>
          <Text color={note ? 'ink' : 'muted'}>{note || t('reports.noNote')}</Text>
        </Column>
        <Row wrap>{waiting.some(({ reportId }) => reportId === id) ? <WaitingTag /> : buttons}</Row>
      </Column>
    </Card>
  );
}
