import { LOGO_LONGEST_SIDE, type Sponsor } from '@wellmet/contract/sponsors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { SponsorLogo } from '@/components/sponsors/sponsor-logo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { Column, Row } from '@/components/ui/layout';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { sponsorsApi } from '@/store/api/sponsors';
import { savedSponsors } from '@/store/saved/sponsors';
import { removeLogo, sponsorWrites } from '@/store/writes/sponsors';
import { WaitingEdit } from './waiting-edit';

/** A logo is uploaded as soon as it is picked, so the server has to have the sponsor first. */
export function LogoPicker({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const edit = { editionId: useOpenEdition().id, item: sponsor };
  const onServer = useAppSelector(savedSponsors.select)?.items.find(({ id }) => id === sponsor.id);
  const isRemoving = useAppSelector(removeLogo.selectWaiting).some(
    ({ item }) => item.id === sponsor.id,
  );
  const [uploadLogo] = sponsorsApi.useUploadLogoMutation();

  const uploading = useTask(async () => {
    const image = await files.pickImage(LOGO_LONGEST_SIDE);
    if (!image) return;
    await uploadLogo({ ...edit, bytes: await image.bytes() }).unwrap();
    await dispatch(savedSponsors.refresh());
  });

  return (
    <Card>
      <Column centered gap="sm">
        <SponsorLogo sponsor={onServer ?? sponsor} size="xl" />
        {isRemoving ? <WaitingTag /> : <WaitingEdit writes={sponsorWrites} id={sponsor.id} />}
      </Column>
      <ErrorText message={uploading.error} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="image-outline"
          title={t('manage.sponsors.chooseLogo')}
          disabled={!onServer || isRemoving}
          busy={uploading.isRunning}
          onPress={uploading.run}
        />
        {Boolean(onServer?.logoUrl) && !isRemoving && (
          <Button
            grow
            variant="quietDanger"
            title={t('manage.sponsors.removeLogo')}
            onPress={() => dispatch(removeLogo.queue(edit))}
          />
        )}
      </Row>
    </Card>
  );
}
