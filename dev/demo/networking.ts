import { requestConnection } from '@wellmet/backend/connections/connecting';
import { updateContact } from '@wellmet/backend/contacts/queries';
import type { Db } from '@wellmet/backend/db/query';
import { orNotFound } from '@wellmet/backend/http/errors';
import { findMember } from '@wellmet/backend/memberships/queries';
import type { Edition } from '@wellmet/contract/editions';
import type { Demo, DemoUser } from './editions.ts';

export async function seedNetworking(db: Db, demo: Demo): Promise<void> {
  const { cast, crowd, current, lastYear, coldChain, random } = demo;
  const { rita, omar, marta, kwame } = cast;

  async function ask(edition: Edition, from: DemoUser, to: DemoUser, note = ''): Promise<void> {
    const sender = orNotFound(await findMember(db, from.id, edition.id));
    await requestConnection(db, sender, to.id, { connectCode: 'shown in person', note });
  }

  async function meet(edition: Edition, from: DemoUser, to: DemoUser, note = ''): Promise<void> {
    await ask(edition, from, to, note);
    await ask(edition, to, from);
  }

  await meet(current, marta, rita, 'We are looking for a chilled carrier in the north.');
  await meet(current, rita, cast.yuki);
  await meet(lastYear, rita, kwame, 'Your talk on pre-clearance was just what we needed.');
  await meet(lastYear, cast.elise, rita);
  await meet(lastYear, rita, cast.lukasz);
  for (const person of crowd.slice(0, 4)) await meet(coldChain, rita, person);
  await meet(current, cast.yuki, omar);
  await meet(lastYear, omar, cast.elise);
  await meet(coldChain, omar, cast.ines);

  await ask(
    current,
    cast.ines,
    rita,
    'Do your trucks go as far as Vigo? I would love ten minutes.',
  );
  await ask(current, cast.soren, rita);
  for (const person of crowd.slice(70))
    await meet(current, person, random.oneOf(crowd.slice(0, 70)));

  await updateContact(db, rita.id, marta.id, {
    note: 'Needs two chilled trucks a week to Porto. Send a quote.',
    followUp: true,
  });
  await updateContact(db, rita.id, kwame.id, { note: 'Knows everyone at Algeciras customs.' });
  await updateContact(db, marta.id, rita.id, { shareEmail: true });

  await db.query(
    `UPDATE connections
     SET created_at = start_date + time '11:00', accepted_at = start_date + time '12:00'
     FROM editions WHERE editions.id = connections.edition_id AND editions.id <> $1`,
    [current.id],
  );
}
