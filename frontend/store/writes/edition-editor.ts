import type { Topic } from '@wellmet/contract/edition-editor';
import type { Edition } from '@wellmet/contract/editions';
import { t } from 'i18next';
import { editionEditorApi, type DetailsEdit } from '../api/edition-editor';
import { through } from '../api/through';
import { customWrite, queuedWrite } from '../outbox/write';
import { keepEdition } from '../saved/editions';
import { itemWrites } from './item-writes';

const sendDetails = through(editionEditorApi.endpoints.editDetails);

export const editDetails = customWrite<DetailsEdit, Edition>({
  kind: 'editDetails',
  send: (input) => async (dispatch) => {
    const edition = await dispatch(sendDetails(input));
    dispatch(keepEdition(edition));
    return edition;
  },
  describe: ({ changes }) => ({
    title: t('manage.details.title'),
    text: Object.values(changes).join('\n'),
  }),
});

export const removeMap = queuedWrite({
  kind: 'removeMap',
  endpoint: editionEditorApi.endpoints.removeMap,
  describe: () => ({ title: t('manage.map.remove') }),
});

export const topicWrites = itemWrites<Topic>({
  noun: 'Topic',
  save: editionEditorApi.endpoints.saveTopic,
  remove: editionEditorApi.endpoints.deleteTopic,
  describe: ({ name }) => ({ name }),
});
