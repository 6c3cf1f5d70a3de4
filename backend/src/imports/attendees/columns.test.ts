import { attendeesFrom, lines, refusalOf } from '@wellmet/test/builders/imports';
import { expect, test } from 'vitest';

const ANA = { email: 'ana@example.com', name: 'Ana Reis' };

test.each([
  ['a buyer’s', 'Buyer email,Buyer name,Attendee email,Attendee name'],
  ['unmarked', 'Email,Name,Attendee email,Attendee name'],
  ['an order’s', 'Order Email,Order Name,Ticket Email,Ticket Full Name'],
])('the attendee’s columns win over %s columns', async (_, header) => {
  const file = lines(header, 'desk@example.com,Front Desk,ana@example.com,Ana Reis');

  expect((await attendeesFrom(file)).people).toMatchObject([ANA]);
});

test('an attendee’s first and last name win over the buyer’s whole name', async () => {
  const file = lines(
    'Name,Attendee first name,Attendee last name,Email',
    'Front Desk,Ana,Reis,ana@example.com',
  );

  expect((await attendeesFrom(file)).people).toMatchObject([ANA]);
});

test('the buyer is not invited in place of an attendee with no address', async () => {
  const file = lines('Email,Attendee name,Attendee email', 'desk@example.com,Ana Reis,');

  expect(await attendeesFrom(file)).toMatchObject({
    people: [],
    skipped: [{ row: 2, title: 'Ana Reis', reason: 'There is no e-mail address.' }],
  });
});

test('the name of a kind of ticket is not a person’s name', async () => {
  const file = lines('ticket_name,name,email', 'Early bird,Ana Reis,ana@example.com');

  expect((await attendeesFrom(file)).people).toMatchObject([ANA]);
});

test('beside a first name alone, “Name” is the last name', async () => {
  const file = lines('Name;Vorname;E-Mail', 'Reis;Ana;ana@example.com');

  expect((await attendeesFrom(file)).people).toMatchObject([ANA]);
});

test('addresses under an unknown heading are used, with a warning', async () => {
  expect(await attendeesFrom(lines('Plaats,Contact', 'Gent,ana@example.com'))).toMatchObject({
    people: [{ email: ANA.email }],
    warnings: [expect.stringContaining('The addresses come from “Contact”')],
  });
});

test('a correction replaces the guess', async () => {
  const file = lines('Email,Name,Contact,Who', 'desk@example.com,Desk,ana@example.com,Ana Reis');

  const { people } = await attendeesFrom(file, { columns: '{"email":2,"name":3}' });

  expect(people).toMatchObject([ANA]);
});

test('two columns with one heading are pointed out', async () => {
  const { warnings } = await attendeesFrom(lines('Email,Email', 'ana@example.com,bo@example.com'));

  expect(warnings).toEqual(['Several columns are called “Email”. Column 1 is the one read.']);
});

test('a list with no e-mail column is refused for that reason', async () => {
  const file = lines('Name,User ID,RSVP', 'Ana Reis,user 17,Yes');

  expect(await refusalOf('attendees', file)).toMatch(/^400 No e-mail addresses were found/);
});

test.each(['Cancelled', 'CANCELED', 'declined', 'Wait-listed', 'Refunded', 'Not Attending'])(
  'someone whose status is %s is skipped',
  async (status) => {
    const { skipped } = await attendeesFrom(lines('Email,Status', `ana@example.com,${status}`));

    expect(skipped).toMatchObject([{ row: 2, reason: `The status is “${status}”.` }]);
  },
);

test.each(['pending', 'Partially refunded'])(
  'someone whose status is %s is included, with a warning',
  async (status) => {
    expect(await attendeesFrom(lines('Email,Status', `ana@example.com,${status}`))).toMatchObject({
      added: 1,
      warnings: [`People with the status “${status}” are included.`],
    });
  },
);

test('a mark in a column for voided tickets skips the row', async () => {
  const file = lines('Ticket Email,Void Status', 'bo@example.com,true', 'ana@example.com,');

  expect((await attendeesFrom(file)).people).toMatchObject([{ email: ANA.email }]);
});
