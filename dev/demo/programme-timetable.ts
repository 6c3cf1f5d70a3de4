/** Each room's pin, as fractions of the floor plan's width and height. */
export const ROOMS = {
  'Main stage': [0.5, 0.22],
  'Tagus room': [0.24, 0.47],
  'Douro room': [0.76, 0.47],
  'Expo hall': [0.33, 0.74],
  Boardroom: [0.8, 0.665],
  Terrace: [0.8, 0.83],
} as const;

export const TRACKS = ['Operations', 'Commercial', 'Borders', 'Technology', 'Community'] as const;

type Slot = [
  times: string,
  title: string,
  room: keyof typeof ROOMS,
  track: (typeof TRACKS)[number] | null,
  speakers: string[],
  description: string,
];

export const RESTRICTED_TITLES = ['Buyers’ round table', 'Speakers’ dinner'];

export const CAPACITIES: Partial<Record<keyof typeof ROOMS, number>> = {
  Boardroom: 16,
  'Douro room': 40,
};

// prettier-ignore
export const DAYS: Slot[][] = [
  [
    ['07:30–09:00', 'Registration and coffee', 'Expo hall', null, [], 'Show your badge at the door, then find the coffee by the north windows.'],
    ['09:00–09:45', 'Opening: the year freight got faster', 'Main stage', 'Community', ['Omar Haddad'], 'What changed on Europe’s roads, rails and quays since we last met, and what these three days are for.'],
    ['10:00–11:00', 'Pricing a lane when fuel won’t sit still', 'Tagus room', 'Commercial', ['Søren Nyborg'], 'Three ways to write a fuel clause, tried against five years of diesel prices.\n\nBring one of your own rates. You will leave with a worksheet that shows how long it would have held.'],
    ['10:00–10:45', 'Customs without the queue', 'Douro room', 'Borders', ['Kwame Asante', 'Amara Okafor'], 'A broker and a shipper follow one container from Tema to Lisbon, and stop at every form that can hold it up.'],
    ['11:00–12:30', 'Buyers’ round table', 'Boardroom', 'Commercial', ['Marta Oliveira'], 'Heads of supply compare this year’s tenders behind a closed door. Nothing said here is attributed.'],
    ['11:15–12:30', 'Cold chain, door to door', 'Main stage', 'Operations', ['Rita Duarte', 'Inés Díaz'], 'Most cargo warms up while it stands still. Two operators show where, and what they did about the loading bay.'],
    ['12:30–14:00', 'Lunch', 'Expo hall', null, [], 'Tables are marked by topic. Sit at one that you offer or seek.'],
    ['14:00–15:30', 'Pallets that say where they are', 'Tagus room', 'Technology', ['Yuki Tanabe'], 'What forty thousand tracked pallets taught us about batteries, dead zones and who really loses them.'],
    ['14:00–16:00', 'Workshop: your first rail shipment', 'Douro room', 'Operations', ['Łukasz Wrona'], 'Plan a real move from road to rail, from the terminal slot to the last truck.'],
    ['16:00–18:00', 'Halfway to an electric fleet', 'Main stage', 'Technology', ['Élise Bernard'], 'The honest numbers on range, chargers and drivers, with time for questions.'],
    ['18:00–21:00', 'Welcome reception', 'Terrace', 'Community', [], 'Drinks and small plates above the river.'],
    ['21:00–00:30', 'Fado on the terrace', 'Terrace', 'Community', [], 'Two guitars and one voice. The last shuttle leaves at a quarter to one.'],
  ],
  [
    ['07:30–09:00', 'Breakfast with first-timers', 'Terrace', 'Community', ['Omar Haddad'], 'New to the forum? Regulars will tell you whom to look for.'],
    ['09:00–10:30', 'Ports after the bottleneck', 'Main stage', 'Operations', ['Inés Díaz', 'Kwame Asante'], 'Dwell times are down again. Which of the emergency measures should stay?'],
    ['10:30–12:30', 'Clinic: rules of origin', 'Douro room', 'Borders', ['Kwame Asante'], 'Bring a product and its bill of materials, and we will work out where it is from.'],
    ['10:45–12:00', 'From a handshake in Rotterdam to a forty-member cooperative: what we would do differently about contracts, currencies and trust', 'Tagus room', 'Commercial', ['Maximiliana Featherstonehaugh-Vasconcelos de Albuquerque e Sá'], 'Twelve years of partnerships across borders, told through the five that failed.'],
    ['12:30–14:00', 'Lunch', 'Expo hall', null, [], 'Today the tables are marked by region.'],
    ['14:00–16:00', 'The small warehouse, automated', 'Tagus room', 'Technology', ['Yuki Tanabe'], 'What pays back below five thousand square metres, and what never will.'],
    ['16:00–19:00', 'Vaccines between two and eight degrees', 'Main stage', 'Operations', ['Amara Okafor'], 'How a pharmaceutical shipper audits a carrier, followed by a mock audit on stage.'],
    ['19:00–23:00', 'Speakers’ dinner', 'Terrace', 'Community', [], 'For speakers and the programme committee.'],
  ],
  [
    ['08:30–10:00', 'Hiring drivers who stay', 'Tagus room', 'Operations', ['Élise Bernard', 'Omar Haddad'], 'Rosters, pay and parking: what drivers told us matters, in that order.'],
    ['10:00–12:30', 'Workshop: write a tender that carriers answer', 'Douro room', 'Commercial', ['Marta Oliveira', 'Søren Nyborg'], 'Buyers draft, carriers mark, and then they swap.'],
    ['12:30–14:00', 'Lunch', 'Expo hall', null, [], 'The stands close at two.'],
    ['14:00–16:00', 'One border, one form?', 'Main stage', 'Borders', ['Kwame Asante', 'Łukasz Wrona'], 'A debate on whether the single customs window will arrive before we retire.'],
    ['16:00–17:00', 'Closing: see you next year', 'Main stage', 'Community', ['Omar Haddad'], 'What we heard, whom we thank, and where we meet next.'],
    ['17:00–22:00', 'Farewell drinks', 'Terrace', 'Community', [], 'Luggage can stay in the cloakroom until ten.'],
  ],
];
