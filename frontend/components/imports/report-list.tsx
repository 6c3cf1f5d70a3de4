import { FlashList } from '@shopify/flash-list';
import type { ImportedRow, ImportReport, SkippedRow } from '@wellmet/contract/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';
import { ReportRow } from './report-row';

interface Group {
  name: 'added' | 'updated' | 'skipped';
  count: number;
  rows: (ImportedRow | SkippedRow)[];
}

function groupsOf(report: ImportReport): Group[] {
  const groups: Group[] = [
    { name: 'added', count: report.added, rows: report.addedRows },
    { name: 'updated', count: report.updated, rows: report.updatedRows },
    { name: 'skipped', count: report.skipped.length, rows: report.skipped },
  ];
  return groups.filter(({ count }) => count > 0);
}

interface Props {
  stage: 'preview' | 'result';
  report: ImportReport;
  /** Drawn above the warnings and the rows. */
  children: ReactNode;
}

export function ReportList({ stage, report, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Group['name']>();
  const groups = groupsOf(report);
  const shown = groups.find(({ name }) => name === chosen) ?? groups[0];
  const unlisted = shown ? shown.count - shown.rows.length : 0;

  const header = (
    <Column gap="md" style={styles.header}>
      {children}
      {report.warnings.map((warning) => (
        <Notice key={warning} tone="straw" icon="warning-outline" text={warning} />
      ))}
      <ChipRow>
        {groups.map(({ name, count }) => (
          <Chip
            key={name}
            title={t(`imports.${stage}.${name}`, { count })}
            selected={name === shown?.name}
            onPress={() => setChosen(name)}
          />
        ))}
      </ChipRow>
    </Column>
  );

  const footer = (
    <Text preset="caption" color="muted" centered style={styles.footer}>
      {t('imports.andMore', { count: unlisted })}
    </Text>
  );

  const rows = shown?.rows ?? [];
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={rows}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          <ReportRow item={item} />
        </CardSlice>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={unlisted > 0 ? footer : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
