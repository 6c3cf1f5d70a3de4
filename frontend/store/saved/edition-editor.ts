import type { Topic } from '@wellmet/contract/edition-editor';
import type { List } from '@wellmet/contract/fields';
import { editionEditorApi } from '../api/edition-editor';
import { topicWrites } from '../writes/edition-editor';
import { after, savedCopy } from './copy';
import { withItem, withoutId } from './lists';

export const savedTopics = savedCopy<List<Topic>>({
  name: 'topics',
  endpoint: editionEditorApi.endpoints.topics,
  scope: 'organizer-side',
  storage: 'small',
  refreshOn: ['editions'],
  updates: [
    after(topicWrites.save, ({ items }, { result }) => ({ items: withItem(items, result) })),
    after(topicWrites.remove, ({ items }, { input }) => ({
      items: withoutId(items, input.item.id),
    })),
  ],
});
