import { t } from 'i18next';
import { channelsApi } from '../api/channels';
import { queuedWrite } from '../outbox/write';

export const createChannel = queuedWrite({
  kind: 'createChannel',
  endpoint: channelsApi.endpoints.createChannel,
  // A double tap queues the same id twice.
  subject: ({ id }) => id,
  describe: ({ name }) => ({ title: t('channels.unsentCreate', { name }) }),
});

export const editChannel = queuedWrite({
  kind: 'editChannel',
  endpoint: channelsApi.endpoints.editChannel,
  subject: ({ id, changes }) => `${id} ${Object.keys(changes).join()}`,
  describe: ({ name, changes }) => ({
    title: t('channels.editLabel', { name }),
    text: changes.name,
  }),
});

export const setJoined = queuedWrite({
  kind: 'setJoined',
  endpoint: channelsApi.endpoints.setJoined,
  subject: ({ id }) => id,
  describe: ({ name, joined }) => ({
    title: t(joined ? 'channels.joinLabel' : 'channels.leaveLabel', { name }),
  }),
});

export const removeMessage = queuedWrite({
  kind: 'removeMessage',
  endpoint: channelsApi.endpoints.removeMessage,
  subject: ({ messageId }) => messageId,
  describe: () => ({ title: t('chat.remove.action') }),
});
