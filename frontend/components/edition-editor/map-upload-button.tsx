import { MAP_LONGEST_SIDE } from '@wellmet/contract/edition-editor';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { editionEditorApi } from '@/store/api/edition-editor';
import { savedAgenda } from '@/store/saved/agenda';

export function MapUploadButton(button: Pick<ButtonProps, 'title' | 'variant'>): ReactNode {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const editionId = useOpenEdition().id;
  const [uploadMap] = editionEditorApi.useUploadMapMutation();

  const uploading = useTask(async () => {
    const image = await files.pickImage(MAP_LONGEST_SIDE);
    if (!image) return;
    await uploadMap({ editionId, bytes: await image.bytes() }).unwrap();
    await dispatch(savedAgenda.refresh(editionId));
  });

  return (
    <>
      <ErrorText message={uploading.error} />
      <Button {...button} icon="image-outline" busy={uploading.isRunning} onPress={uploading.run} />
    </>
  );
}
