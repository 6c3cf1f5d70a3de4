import { t } from 'i18next';
import { invitationsApi } from '../api/invitations';
import { queuedWrite } from '../outbox/write';

export const dismissInvitation = queuedWrite({
  kind: 'dismissInvitation',
  endpoint: invitationsApi.endpoints.dismissInvitation,
  subject: ({ editionId }) => editionId,
  describe: ({ name }) => ({ title: t('invitations.dismissNamed', { name }) }),
});
