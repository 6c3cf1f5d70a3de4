import type { User } from '@wellmet/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/person-avatar';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Button, LinkButton } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Column, Row } from '@/components/ui/layout';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { accountsApi } from '@/store/api/accounts';
import { savedMe } from '@/store/saved/accounts';
import { removePhoto } from '@/store/writes/accounts';

const LONGEST_SIDE = 1024;

export function PhotoPicker({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const [uploadPhoto] = accountsApi.useUploadPhotoMutation();
  const isRemoving = useAppSelector(removePhoto.selectWaiting).length > 0;

  const uploading = useTask(async () => {
    const image = await files.pickImage(LONGEST_SIDE);
    if (image) dispatch(savedMe.replace(await uploadPhoto(await image.bytes()).unwrap()));
  });

  return (
    <>
      <Row gap="lg">
        <PersonAvatar person={me} size="xl" />
        <Column fill gap="xs">
          <Button
            variant="secondary"
            icon="image-outline"
            title={t('profile.choosePhoto')}
            busy={uploading.isRunning}
            onPress={uploading.run}
          />
          {isRemoving && <WaitingTag />}
          {me.photoUrl !== null && !isRemoving && (
            <LinkButton
              color="red"
              title={t('profile.removePhoto')}
              onPress={() => dispatch(removePhoto.queue(null))}
            />
          )}
        </Column>
      </Row>
      <ErrorText message={uploading.error} />
    </>
  );
}
