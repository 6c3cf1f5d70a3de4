import type { Sponsor } from '@wellmet/contract/sponsors';
import { t } from 'i18next';
import { sponsorsApi } from '../api/sponsors';
import { queuedWrite } from '../outbox/write';
import { itemWrites } from './item-writes';

export const sponsorWrites = itemWrites<Sponsor>({
  noun: 'Sponsor',
  save: sponsorsApi.endpoints.saveSponsor,
  remove: sponsorsApi.endpoints.deleteSponsor,
  describe: ({ name, description }) => ({ name, text: description }),
});

export const removeLogo = queuedWrite({
  kind: 'removeLogo',
  endpoint: sponsorsApi.endpoints.removeLogo,
  describe: ({ item }) => ({ title: t('manage.sponsors.removeLogo'), text: item.name }),
});
