import type { FieldChange, ImportedRow, SkippedRow } from '@wellmet/contract/imports';
import { wallClockAt } from '@wellmet/contract/time';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';

function momentOf(instant: string, zone: string): string {
  const { date, time } = wallClockAt(instant, zone);
  return `${formatDate(date, 'withWeekday')}, ${time}`;
}

function describeChange({ field, before }: FieldChange, zone: string): string {
  const name = t(`imports.fields.${field}`);
  if (!before) return t('imports.change.filled', { name });
  if (field === 'description') return t('imports.change.rewritten', { name });
  const isInstant = field === 'start' || field === 'end';
  const value = isInstant ? momentOf(before, zone) : t('common.quoted', { text: before });
  return t('imports.change.was', { name, value });
}

export function ReportRow({ item }: { item: ImportedRow | SkippedRow }): ReactNode {
  const { timezone } = useOpenEdition();
  const number = (
    <Text preset="caption" color="muted">
      {t('imports.row', { row: item.row })}
    </Text>
  );

  if ('reason' in item) {
    return (
      <ListRow title={item.title || t('imports.untitled')} trailing={number}>
        <Text preset="caption" color="brick">
          {item.reason}
        </Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      title={item.title}
      detail={joinFacts(item.startsAt && momentOf(item.startsAt, timezone), ...item.details)}
      trailing={number}
    >
      {item.changes.map((change) => (
        <Tag key={change.field} title={describeChange(change, timezone)} />
      ))}
    </ListRow>
  );
}
