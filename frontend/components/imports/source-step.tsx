import { MAX_SESSIONS } from '@wellmet/contract/agenda';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORTED_ATTENDEES,
  type ImportKind,
} from '@wellmet/contract/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PillSwitch } from '@/components/ui/pill-switch';
import { EmptyState } from '@/components/ui/states';
import type { ImportFlow } from '@/hooks/use-import';
import { sizes } from '@/styles/tokens';

const MAX_ROWS = { attendees: MAX_IMPORTED_ATTENDEES, agenda: MAX_SESSIONS };
const WAYS = ['file', 'paste'] as const;

function AboutFiles({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={kind === 'agenda' ? 'calendar-outline' : 'people-outline'}
        title={t(`imports.${kind}.welcome`)}
        text={t('imports.previewFirst')}
      />
      <RowCard>
        <ListRow
          icon="document-text-outline"
          title={t(`imports.${kind}.formats`)}
          detail={t(`imports.${kind}.limits`, {
            rows: MAX_ROWS[kind],
            megabytes: MAX_IMPORT_MEGABYTES,
          })}
        />
        <ListRow
          icon="grid-outline"
          title={t(`imports.${kind}.needs`)}
          detail={t(`imports.${kind}.needsDetail`)}
        />
        <ListRow
          icon="repeat-outline"
          title={t('imports.again')}
          detail={t(`imports.${kind}.againDetail`)}
        />
      </RowCard>
    </>
  );
}

interface Props {
  flow: ImportFlow;
  pasted: string;
  onPaste: (text: string) => void;
}

export function SourceStep({ flow, pasted, onPaste }: Props): ReactNode {
  const { t } = useTranslation();
  const [way, setWay] = useState<(typeof WAYS)[number]>(pasted ? 'paste' : 'file');
  const isReading = flow.work === 'reading';

  const footer = (
    <>
      <ErrorText message={flow.error} />
      {way === 'file' ? (
        <Button
          icon="folder-open-outline"
          title={t(isReading ? 'imports.reading' : 'imports.chooseFile')}
          busy={isReading}
          onPress={flow.pickFile}
        />
      ) : (
        <Button
          title={t('imports.paste.preview')}
          busy={isReading}
          disabled={pasted.trim() === ''}
          onPress={() => flow.read({ bytes: new TextEncoder().encode(pasted) })}
        />
      )}
    </>
  );

  return (
    <ScrollScreen title={t(`imports.${flow.kind}.title`)} footer={footer}>
      {flow.kind === 'attendees' && (
        <PillSwitch
          options={WAYS.map((value) => ({ value, title: t(`imports.ways.${value}`) }))}
          value={way}
          onPress={(chosen) => {
            setWay(chosen);
            flow.startOver();
          }}
        />
      )}
      {way === 'file' ? (
        <AboutFiles kind={flow.kind} />
      ) : (
        <>
          <Field
            label={t('imports.paste.label')}
            hint={t('imports.paste.hint')}
            placeholder={t('imports.paste.example')}
            value={pasted}
            onChangeText={onPaste}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
            style={styles.pasteBox}
          />
          <Notice icon="mail-outline" text={t('imports.previewFirst')} />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pasteBox: { height: sizes.control * 4 },
});
