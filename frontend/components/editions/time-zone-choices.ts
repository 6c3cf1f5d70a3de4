// Hermes has no Intl.supportedValuesOf, and this list also knows each zone's country and cities.
import zones from '@vvo/tzdb/raw-time-zones.json';
import { compareNames } from '@wellmet/contract/search';
import type { Choice } from '@/components/ui/choice-sheet';
import { joinFacts } from '@/locales/phrases';

export const TIME_ZONE_CHOICES: Choice[] = zones
  .map(({ name, countryName, mainCities }) => ({
    value: name,
    title: name.replaceAll('_', ' '),
    detail: joinFacts(countryName, mainCities.join(', ')),
  }))
  .sort((first, second) => compareNames(first.title, second.title));
