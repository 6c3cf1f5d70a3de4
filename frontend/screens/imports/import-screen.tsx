import type { StaticScreenProps } from '@react-navigation/native';
import type { ImportKind } from '@wellmet/contract/imports';
import { useState, type ReactNode } from 'react';
import { PreviewStep } from '@/components/imports/preview-step';
import { ProgressStep } from '@/components/imports/progress-step';
import { ResultStep } from '@/components/imports/result-step';
import { SourceStep } from '@/components/imports/source-step';
import { DiscardQuestion } from '@/components/shell/discard-question';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useImport } from '@/hooks/use-import';

export function ImportScreen({ route }: StaticScreenProps<{ kind: ImportKind }>): ReactNode {
  const flow = useImport(route.params.kind);
  const { kind, preview, result, work } = flow;
  const [pasted, setPasted] = useState('');
  const isConfirmed = work === 'importing' || result !== undefined;
  const guard = useDiscardGuard(pasted !== '' && !isConfirmed);
  useAndroidBack(preview !== undefined && !isConfirmed, flow.startOver);

  if (result) return <ResultStep kind={kind} report={result} />;
  if (preview && work === 'importing') return <ProgressStep kind={kind} report={preview.report} />;
  return (
    <>
      {preview ? (
        <PreviewStep flow={flow} preview={preview} />
      ) : (
        <SourceStep flow={flow} pasted={pasted} onPaste={setPasted} />
      )}
      <DiscardQuestion guard={guard} />
    </>
  );
}
