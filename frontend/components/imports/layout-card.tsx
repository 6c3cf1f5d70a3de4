import type { ImportKind, SheetLayout } from '@wellmet/contract/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/card';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { ErrorText } from '@/components/ui/error-text';
import { ListRow } from '@/components/ui/list-row';
import { joinFacts } from '@/locales/phrases';
import type { ImportSource } from '@/store/api/imports';
import { ColumnsSheet, headingOf, missingFields } from './columns-sheet';

interface Props {
  kind: ImportKind;
  layout: SheetLayout;
  onCorrect: (correction: Pick<ImportSource, 'sheet' | 'columns'>) => void;
}

/** Says which sheet and columns were read, and lets the organizer choose others. */
export function LayoutCard({ kind, layout, onCorrect }: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<'sheet' | 'columns'>();
  const close = (): void => setChoosing(undefined);

  const used = [...new Set(Object.values(layout.columns))].filter((column) => column !== null);
  const missing = missingFields(kind, layout.columns).map((field) => t(`imports.fields.${field}`));

  function chooseSheet(sheet: string): void {
    close();
    onCorrect({ sheet, columns: {} });
  }

  return (
    <>
      <RowCard>
        {layout.sheets.length > 1 && (
          <ListRow
            icon="copy-outline"
            title={t('imports.sheet')}
            detail={layout.sheet}
            onPress={() => setChoosing('sheet')}
          />
        )}
        <ListRow
          icon="grid-outline"
          title={t('imports.columns.title')}
          detail={joinFacts(...used.map((column) => headingOf(layout, column)))}
          onPress={() => setChoosing('columns')}
        >
          {missing.length > 0 && (
            <ErrorText message={t('imports.columns.missing', { names: missing.join(', ') })} />
          )}
        </ListRow>
      </RowCard>
      {choosing === 'sheet' && (
        <ChoiceSheet
          title={t('imports.sheet')}
          choices={layout.sheets.map((name) => ({ value: name, title: name }))}
          chosen={[layout.sheet]}
          onPress={chooseSheet}
          onClose={close}
        />
      )}
      {choosing === 'columns' && (
        <ColumnsSheet
          kind={kind}
          layout={layout}
          onApply={(columns) => onCorrect({ columns })}
          onClose={close}
        />
      )}
    </>
  );
}
