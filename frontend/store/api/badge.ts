import type { Badge } from '@wellmet/contract/check-in';
import { api, copyEndpoint } from './base';

export const badgeApi = api.injectEndpoints({
  endpoints: (build) => ({
    badge: copyEndpoint<Badge>(build, (editionId) => `/editions/${editionId}/badge`),
  }),
});
