import { t } from 'i18next';
import { blocksApi } from '../api/blocks';
import { queuedWrite } from '../outbox/write';

export const setBlocked = queuedWrite({
  kind: 'setBlocked',
  endpoint: blocksApi.endpoints.setBlocked,
  subject: ({ person }) => person.id,
  describe: ({ person: { name }, isBlocked }) => ({
    title: t(isBlocked ? 'blocks.blockLabel' : 'blocks.unblockLabel', { name }),
  }),
});
