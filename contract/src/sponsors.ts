import { z } from 'zod';
import { id, requiredText, text } from './fields.ts';

export const MAX_SPONSORS = 300;
export const MAX_SPONSOR_DESCRIPTION_LENGTH = 2000;
export const LOGO_LONGEST_SIDE = 800;

export const TIERS = ['gold', 'silver', 'bronze'] as const;
export type Tier = (typeof TIERS)[number];

/** Any other kind of link could dial a number or start another app. */
const webLink = z.url().regex(/^https?:\/\/\S+$/i);

export const sponsorFields = z.object({
  name: requiredText(120),
  tier: z.enum(TIERS, 'Choose gold, silver or bronze.'),
  description: text(MAX_SPONSOR_DESCRIPTION_LENGTH).default(''),
  url: text(2000)
    .refine(
      (url) => url === '' || webLink.safeParse(url).success,
      'Use a web address that starts with https:// or http://.',
    )
    .default(''),
});
export type SponsorFields = z.infer<typeof sponsorFields>;

export interface Sponsor extends SponsorFields {
  id: string;
  logoUrl: string | null;
}

export const newSponsor = sponsorFields.extend({ id: id.optional() });
