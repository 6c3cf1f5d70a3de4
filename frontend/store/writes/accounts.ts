import { t } from 'i18next';
import { accountsApi } from '../api/accounts';
import { queuedWrite } from '../outbox/write';

export const editProfile = queuedWrite({
  kind: 'editProfile',
  endpoint: accountsApi.endpoints.editProfile,
  subject: (changes) => Object.keys(changes).join(),
  describe: ({ visibility, ...details }) =>
    visibility
      ? { title: t('profile.unsent.visibility', { choice: t(`profile.visibility.${visibility}`) }) }
      : { title: t('profile.unsent.details'), text: Object.values(details).join('\n') },
});

export const removePhoto = queuedWrite({
  kind: 'removePhoto',
  endpoint: accountsApi.endpoints.removePhoto,
  describe: () => ({ title: t('profile.removePhoto') }),
});
