import type { Edition, EditionPreview } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Sheet } from '@/components/ui/sheet';
import { useEnterEdition } from '@/hooks/use-enter-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { keepEdition } from '@/store/saved/editions';
import { JoiningTerms } from './joining-terms';

interface Props {
  edition: EditionPreview;
  join: () => Promise<Edition>;
  onClose: () => void;
}

/** The last step of joining, by code or by invitation. */
export function TermsSheet({ edition, join, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterEdition = useEnterEdition();

  const joining = useTask(async () => {
    dispatch(keepEdition(await join()));
    onClose();
    enterEdition(edition.id);
  });

  const confirm = (
    <>
      <ErrorText message={joining.error} />
      <Button title={t('editions.join.confirm')} busy={joining.isRunning} onPress={joining.run} />
    </>
  );
  return (
    <Sheet title={t('editions.join.title')} onClose={onClose} footer={confirm}>
      <JoiningTerms edition={edition} />
    </Sheet>
  );
}
