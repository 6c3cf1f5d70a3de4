import type { Profile } from '@wellmet/contract/accounts';
import type { Interest } from '@wellmet/contract/interests';
import { TEST_LOGINS } from '../test-logins.ts';

export interface DemoPerson extends Profile {
  email: string;
  offers: string[];
  seeks: string[];
}

export function interestsOf({ offers, seeks }: DemoPerson): Interest[] {
  return [
    ...offers.map((topic): Interest => ({ topic, side: 'offer' })),
    ...seeks.map((topic): Interest => ({ topic, side: 'seek' })),
  ];
}

/** The invented people whom the demo's stories are about. */
export const CAST = {
  rita: {
    email: TEST_LOGINS.attendee.email,
    name: 'Rita Duarte',
    title: 'Commercial director',
    company: 'Tejo Transport',
    bio: 'We run sixty chilled trucks across Iberia. Here to get better at pricing and at borders.',
    visibility: 'public',
    offers: ['Logistics', 'Cold chain'],
    seeks: ['Customs', 'Pricing'],
  },
  omar: {
    email: TEST_LOGINS.organizer.email,
    name: 'Omar Haddad',
    title: 'Programme director',
    company: 'Freight Forum',
    bio: 'Ask me anything about the programme, or where the good coffee is.',
    visibility: 'public',
    offers: ['Hiring'],
    seeks: ['Automation', 'Sustainability'],
  },
  marta: {
    email: 'marta@verde-foods.example',
    name: 'Marta Oliveira',
    title: 'Head of Supply',
    company: 'Verde Foods',
    bio: 'I get fresh produce from 200 farms to shop shelves by morning, and need carriers who can keep up.',
    visibility: 'public',
    offers: [],
    seeks: ['Logistics', 'Pricing', 'Cold chain'],
  },
  kwame: {
    email: 'kwame@tema-gate.example',
    name: 'Kwame Asante',
    title: 'Customs broker',
    company: 'Tema Gate',
    bio: 'Fifteen years of clearing cargo between West Africa and the EU.',
    visibility: 'public',
    offers: ['Customs', 'Pricing'],
    seeks: ['Logistics'],
  },
  amara: {
    email: 'amara@northstar-pharma.example',
    name: 'Amara Okafor',
    title: 'Distribution lead',
    company: 'Northstar Pharma',
    bio: 'Vaccines, between two and eight degrees, wherever they need to go.',
    visibility: 'public',
    offers: ['Customs'],
    seeks: ['Cold chain', 'Logistics', 'Pricing'],
  },
  soren: {
    email: 'soren@nordhavn.example',
    name: 'Søren Nyborg',
    title: 'Analyst',
    company: 'Nordhavn Data',
    bio: 'I turn fuel prices and lane data into rates that hold for a quarter.',
    visibility: 'public',
    offers: ['Pricing'],
    seeks: ['Logistics', 'Customs'],
  },
  yuki: {
    email: 'yuki@palletwise.example',
    name: 'Yuki Tanabe',
    title: 'Founder',
    company: 'Palletwise',
    bio: 'Building pallets that say where they are.',
    visibility: 'public',
    offers: ['Automation', 'Warehousing'],
    seeks: ['Cold chain', 'Pricing'],
  },
  elise: {
    email: 'elise@rhone-cargo.example',
    name: 'Élise Bernard',
    title: 'Fleet director',
    company: 'Rhône Cargo',
    bio: 'Barges and trucks from Marseille to Lyon. Halfway through going electric.',
    visibility: 'contacts',
    offers: ['Logistics', 'Sustainability'],
    seeks: ['Hiring'],
  },
  lukasz: {
    email: 'lukasz@odra-link.example',
    name: 'Łukasz Wrona',
    title: 'Rail planner',
    company: 'Odra Link',
    bio: 'If it fits in a container, I can find it a train.',
    visibility: 'public',
    offers: ['Rail freight', 'Pricing'],
    seeks: ['Last mile'],
  },
  ines: {
    email: 'ines@mar-azul.example',
    name: 'Inés Díaz',
    title: 'Export manager',
    company: 'Mar Azul Seafood',
    bio: 'Fresh fish from Vigo to fourteen countries.',
    visibility: 'public',
    offers: ['Ports'],
    seeks: ['Cold chain', 'Customs'],
  },
  // Her name, title and company are as long as a screen has to hold.
  maximiliana: {
    email: 'maximiliana@transcontinental.example',
    name: 'Maximiliana Featherstonehaugh-Vasconcelos de Albuquerque e Sá',
    title: 'Senior Vice President for International Partnerships',
    company: 'Transcontinental Intermodal Forwarding Cooperative',
    bio: '',
    visibility: 'public',
    offers: ['Customs', 'Cold chain'],
    seeks: ['Logistics'],
  },
} satisfies Record<string, DemoPerson>;
