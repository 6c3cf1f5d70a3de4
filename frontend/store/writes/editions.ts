import { t } from 'i18next';
import { editionsApi } from '../api/editions';
import { queuedWrite } from '../outbox/write';

export const leaveEdition = queuedWrite({
  kind: 'leaveEdition',
  endpoint: editionsApi.endpoints.leaveEdition,
  subject: ({ editionId }) => editionId,
  describe: ({ name }) => ({ title: t('profile.unsent.leave', { name }) }),
});
