import {
  MAX_IMPORT_MEGABYTES,
  type ImportKind,
  type ImportReport,
} from '@wellmet/contract/imports';
import { t } from 'i18next';
import { useState } from 'react';
import type { Files } from '@/services/files';
import type { ApiFailure } from '@/store/api/failure';
import { importsApi, type ImportSource } from '@/store/api/imports';
import { through } from '@/store/api/through';
import { sync } from '@/store/sync/sync';
import { useOpenEdition } from './use-open-edition';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';
import { useTask } from './use-task';

export interface Preview {
  source: ImportSource;
  report: ImportReport;
}

/** One import, from picking a file to its result. */
export interface ImportFlow {
  kind: ImportKind;
  preview?: Preview;
  result?: ImportReport;
  /** What the server is busy with. */
  work?: 'reading' | 'importing';
  error?: string;
  pickFile: () => void;
  read: (source: ImportSource) => void;
  confirm: (source: ImportSource) => void;
  startOver: () => void;
}

async function pickSource(files: Files): Promise<ImportSource | undefined> {
  const file = await files.pickDocument();
  if (!file) return undefined;
  if (file.size > MAX_IMPORT_MEGABYTES * 2 ** 20) {
    const message = t('imports.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES });
    throw { status: 413, message } satisfies ApiFailure;
  }
  return { filename: file.name, bytes: await file.bytes() };
}

export function useImport(kind: ImportKind): ImportFlow {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const editionId = useOpenEdition().id;
  const [preview, setPreview] = useState<Preview>();
  const [result, setResult] = useState<ImportReport>();
  const [work, setWork] = useState<ImportFlow['work']>();
  // The steps share one task, so that no two run at once and only the latest one's error shows.
  const { run, error } = useTask((step: () => Promise<void>) => step());

  function send(source: ImportSource, purpose: ImportFlow['work']): Promise<ImportReport> {
    setWork(purpose);
    const call = { ...source, editionId, kind, preview: purpose === 'reading' };
    return dispatch(through(importsApi.endpoints.importFile)(call)).finally(() =>
      setWork(undefined),
    );
  }

  async function read(source?: ImportSource): Promise<void> {
    if (source) setPreview({ source, report: await send(source, 'reading') });
  }

  async function confirm(source: ImportSource): Promise<void> {
    setResult(await send(source, 'importing'));
    void dispatch(sync());
  }

  return {
    kind,
    preview,
    result,
    work,
    error,
    pickFile: () => run(() => pickSource(files).then(read)),
    read: (source) => run(() => read(source)),
    confirm: (source) => run(() => confirm(source)),
    startOver: () => run(async () => setPreview(undefined)),
  };
}
