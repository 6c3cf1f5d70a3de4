import {
  IMPORT_FIELDS,
  NEEDED_FIELDS,
  type Columns,
  type ImportField,
  type ImportKind,
  type SheetLayout,
} from '@wellmet/contract/imports';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/forms/choice-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const NO_COLUMN = 'none';

export function headingOf({ headings }: SheetLayout, column: number): string {
  return headings[column]?.title || t('imports.columns.numbered', { number: column + 1 });
}

export function missingFields(kind: ImportKind, columns: Columns): ImportField[] {
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  return fields.filter(
    (field) => NEEDED_FIELDS.includes(field) && typeof columns[field] !== 'number',
  );
}

interface Props {
  kind: ImportKind;
  layout: SheetLayout;
  onApply: (columns: Columns) => void;
  onClose: () => void;
}

export function ColumnsSheet({ kind, layout, onApply, onClose }: Props): ReactNode {
  const [columns, setColumns] = useState(layout.columns);
  const missing = missingFields(kind, columns);

  const choices = [
    { value: NO_COLUMN, title: t('imports.columns.none') },
    ...layout.headings.map(({ example }, column) => ({
      value: String(column),
      title: headingOf(layout, column),
      detail: example,
    })),
  ];

  function hintFor(field: ImportField): string | undefined {
    const example = layout.headings[columns[field] ?? -1]?.example;
    return example ? t('imports.columns.example', { example }) : undefined;
  }

  function apply(): void {
    onClose();
    onApply(columns);
  }

  return (
    <Sheet
      title={t('imports.columns.title')}
      hasEdits={columns !== layout.columns}
      onClose={onClose}
      footer={
        <Button title={t('imports.columns.apply')} disabled={missing.length > 0} onPress={apply} />
      }
    >
      <Text color="muted">{t(`imports.${kind}.aboutColumns`)}</Text>
      {IMPORT_FIELDS[kind].map((field) => (
        <ChoiceField
          key={field}
          label={t(`imports.fields.${field}`)}
          hint={hintFor(field)}
          error={missing.includes(field) ? t('imports.columns.needed') : undefined}
          choices={choices}
          value={String(columns[field] ?? NO_COLUMN)}
          onChange={(value) =>
            setColumns({ ...columns, [field]: value === NO_COLUMN ? null : Number(value) })
          }
        />
      ))}
    </Sheet>
  );
}
