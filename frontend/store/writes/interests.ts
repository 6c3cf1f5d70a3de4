import type { Interest, SavedInterests } from '@wellmet/contract/interests';
import { t } from 'i18next';
import { interestsApi } from '../api/interests';
import { through } from '../api/through';
import { customWrite } from '../outbox/write';
import { showToast } from '../toast';

const send = through(interestsApi.endpoints.saveInterests);

export const saveInterests = customWrite<
  { editionId: string; interests: Interest[] },
  SavedInterests
>({
  kind: 'saveInterests',
  send: (input) => async (dispatch) => {
    const saved = await dispatch(send(input));
    if (saved.dropped.length > 0) {
      const topics = saved.dropped.join(', ');
      dispatch(showToast({ message: t('interests.dropped', { topics }) }));
    }
    return saved;
  },
  subject: ({ editionId }) => editionId,
  describe: ({ interests }) => ({
    title: t('interests.title'),
    text: interests.map(({ topic }) => topic).join(', '),
  }),
});
