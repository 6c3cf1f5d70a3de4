import type { EditionPreview } from '@wellmet/contract/editions';
import type { List } from '@wellmet/contract/fields';
import { invitationsApi } from '../api/invitations';
import { dismissInvitation } from '../writes/invitations';
import { after, savedCopy } from './copy';
import { withoutId } from './lists';

export const savedInvitations = savedCopy<List<EditionPreview>>({
  name: 'invitations',
  endpoint: invitationsApi.endpoints.invitations,
  scope: 'account',
  syncedAs: 'invitations',
  storage: 'small',
  // Joining an edition uses up the invitation to it.
  refreshOn: ['invitations', 'editions'],
  updates: [
    after(dismissInvitation, ({ items }, { input }) => ({
      items: withoutId(items, input.editionId),
    })),
  ],
});
