import type { Visibility } from '@wellmet/contract/accounts';
import { foldForSearch } from '@wellmet/contract/search';
import type { Random } from '../random.ts';
import type { DemoPerson } from './cast.ts';

const NAMES_BY_REGION = [
  ['Beatriz João Leonor Tiago Catarina Rui', 'Gonçalves Ferreira Simões Carvalho Antunes Brandão'],
  ['Lucía Andrés Paloma Mateo Ximena Iker', 'Muñoz Ortega Ibáñez Navarro Quintero Salazar'],
  ['Chloé Mathis Camille Noé Margaux Bastien', 'Lefèvre Moreau Girard Fontaine Roussel Marchand'],
  ['Anke Jürgen Femke Matthias Lotte Daan', 'Müller Brandt Visser Krüger Hoekstra Lindner'],
  ['Astrid Björn Sigrid Mikkel Aino Eero', 'Lindqvist Halvorsen Mäkinen Østergaard Berg Dahl'],
  ['Zofia Tomáš Ilona Marek Oksana Andrei', 'Novák Kowal Szabó Horvat Popescu Melnyk'],
  ['Priya Arjun Meera Rohan Farah Imran', 'Nair Kapoor Iyer Chaudhry Banerjee Rahman'],
  ['Mei Jun Lian Wei Xin Hao', 'Chen Zhang Lim Tan Huang Wong'],
  ['Ngozi Tunde Abena Sipho Zainab Kofi', 'Mensah Adeyemi Dlamini Diallo Boateng Mwangi'],
  ['Leila Karim Elif Emre Noor Yusuf', 'Yılmaz Mansour Şahin Khalil Aziz Demir'],
  ['Zoë Callum Niamh Owen Harriet Felix', "O'Neil Whitlock Brennan Ashby Sinclair Pryce"],
] as const;

const TITLES = [
  'Operations manager',
  'Buyer',
  'Fleet manager',
  'Founder',
  'Supply chain analyst',
  'Head of Logistics',
  'Product manager',
  'Customs specialist',
  'Warehouse lead',
  'Sales director',
  'Sustainability officer',
  'Route planner',
];

const COMPANY_STARTS =
  'Atlas Baltic Cedar Delta Ember Fjord Granite Harbour Juniper Kestrel Meridian';
const COMPANY_ENDS = 'Freight Cargo Lines Foods Logistics Robotics Retail Shipping';

const BIOS = [
  'First time here, and glad to talk to anyone over lunch.',
  'Looking for partners in southern Europe for next year.',
  'I came from the warehouse floor and still think like it.',
  'Happy to share what went wrong in our last rollout.',
  '',
];

function inventVisibility(random: Random): Visibility {
  const draw = random.fraction();
  if (draw < 0.86) return 'public';
  return draw < 0.95 ? 'contacts' : 'nobody';
}

/** `number` keeps the address unique when two people draw the same name. */
export function inventPerson(random: Random, number: number, topics: string[]): DemoPerson {
  const oneWordOf = (words: string): string => random.oneOf(words.split(' '));
  const name = random.oneOf(NAMES_BY_REGION).map(oneWordOf).join(' ');
  const offers = topics.filter(() => random.fraction() < 0.5);
  return {
    email: `${foldForSearch(name).replace(/\W+/g, '.')}.${number}@wellmet.example`,
    name,
    title: random.oneOf(TITLES),
    company: `${oneWordOf(COMPANY_STARTS)} ${oneWordOf(COMPANY_ENDS)}`,
    bio: random.oneOf(BIOS),
    visibility: inventVisibility(random),
    offers,
    seeks: topics.filter((topic) => !offers.includes(topic)),
  };
}
