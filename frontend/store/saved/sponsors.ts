import type { List } from '@wellmet/contract/fields';
import type { Sponsor } from '@wellmet/contract/sponsors';
import { sponsorsApi } from '../api/sponsors';
import { removeLogo, sponsorWrites } from '../writes/sponsors';
import { after, savedCopy } from './copy';
import { withItem, withoutId } from './lists';

export const savedSponsors = savedCopy<List<Sponsor>>({
  name: 'sponsors',
  endpoint: sponsorsApi.endpoints.sponsors,
  scope: 'open-edition',
  syncedAs: 'sponsors',
  storage: 'large',
  refreshOn: ['sponsors'],
  updates: [
    after(sponsorWrites.save, ({ items }, { result }) => ({ items: withItem(items, result) })),
    after(sponsorWrites.remove, ({ items }, { input }) => ({
      items: withoutId(items, input.item.id),
    })),
    after(removeLogo, ({ items }, { input }) => ({
      items: items.map((item) => (item.id === input.item.id ? { ...item, logoUrl: null } : item)),
    })),
  ],
});
