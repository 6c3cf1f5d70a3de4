import { t } from 'i18next';
import { suggestionsApi } from '../api/suggestions';
import { queuedWrite } from '../outbox/write';

export const setHidden = queuedWrite({
  kind: 'setHidden',
  endpoint: suggestionsApi.endpoints.setHidden,
  subject: ({ editionId, person }) => `${editionId} ${person.id}`,
  describe: ({ person: { name }, note, isHidden }) => ({
    title: t(isHidden ? 'people.hide.label' : 'people.hidden.bringBackLabel', { name }),
    text: note,
  }),
});
