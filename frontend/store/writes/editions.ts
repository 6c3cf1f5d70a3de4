import { t } from 'i18next';
import { editionsApi } from '../api/editions';
import { endingWrite } from '../outbox/write';

export const leaveEdition = endingWrite({
  kind: 'leaveEdition',
  endpoint: editionsApi.endpoints.leaveEdition,
  subject: ({ editionId }) => editionId,
  describe: ({ name }) => ({ title: t('profile.unsent.leave', { name }) }),
});
