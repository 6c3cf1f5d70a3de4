import type { Contact, ContactChanges } from '@wellmet/contract/contacts';
import { fromTheOtherSide } from '@wellmet/contract/reasons';
import { allRows, type Db } from '../db/query.ts';
import { EDITION_SUMMARY_JSON } from '../editions/queries.ts';
import { nameOnlyPerson, SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

/** The user's contacts, newest edition first and then by name; or only the one with `otherId`. */
export async function listContacts(db: Db, userId: string, otherId?: string): Promise<Contact[]> {
  const contacts = await allRows<Contact>(
    db,
    `SELECT
       coalesce(seen.person, ${nameOnlyPerson('mine.other_id', 'mine.name_when_ended')}) AS person,
       ${EDITION_SUMMARY_JSON} AS "editionMet",
       coalesce(connections.reasons, '[]') AS reasons,
       coalesce(connections.note, '') AS "requestNote",
       coalesce(connections.requester_id = $1, false) AS "requestedByMe",
       connections.accepted_at AS "connectedAt",
       threads.id AS "threadId",
       mine.note, mine.follow_up AS "followUp", mine.share_email AS "shareEmail",
       (SELECT email FROM users WHERE id = theirs.user_id AND theirs.share_email) AS email,
       ARRAY(
         SELECT edition_id FROM memberships
         WHERE user_id = seen.id AND seen.shows_profile
           AND edition_id = ANY (ARRAY(SELECT edition_id FROM memberships WHERE user_id = $1))
         ORDER BY edition_id
       ) AS "sharedEditionIds",
       mine.connection_id IS NULL AS ended
     FROM contacts mine
     JOIN editions ON editions.id = mine.edition_id
     LEFT JOIN connections ON connections.id = mine.connection_id
     LEFT JOIN contacts theirs ON theirs.connection_id = mine.connection_id AND theirs.other_id = $1
     LEFT JOIN ${SEEN_BY_VIEWER} seen ON seen.id = theirs.user_id
     LEFT JOIN threads ON threads.first_user_id = least($1, mine.other_id)
       AND threads.second_user_id = greatest($1, mine.other_id)
     WHERE mine.user_id = $1 AND ($2::uuid IS NULL OR mine.other_id = $2)
     ORDER BY editions.start_date DESC, editions.id,
       coalesce(seen.name, mine.name_when_ended), mine.other_id`,
    [userId, otherId],
  );
  return contacts.map((contact) =>
    contact.requestedByMe ? contact : { ...contact, reasons: fromTheOtherSide(contact.reasons) },
  );
}

export async function findContact(
  db: Db,
  userId: string,
  otherId: string,
): Promise<Contact | undefined> {
  return (await listContacts(db, userId, otherId))[0];
}

/** The people whom the user is connected with now. */
export async function listContactIds(db: Db, userId: string): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    'SELECT other_id AS id FROM contacts WHERE user_id = $1 AND connection_id IS NOT NULL',
    [userId],
  );
  return rows.map(({ id }) => id);
}

export async function updateContact(
  db: Db,
  userId: string,
  otherId: string,
  { note, followUp, shareEmail }: ContactChanges,
): Promise<void> {
  await db.query(
    `UPDATE contacts
     SET note = coalesce($3, note), follow_up = coalesce($4, follow_up),
       share_email = coalesce($5, share_email) AND connection_id IS NOT NULL
     WHERE user_id = $1 AND other_id = $2`,
    [userId, otherId, note, followUp, shareEmail],
  );
}

/** Cuts the user's entry loose from its connection if it holds a note, so that the note stays. */
export async function keepContactIfNoted(db: Db, userId: string, otherId: string): Promise<void> {
  await db.query(
    `UPDATE contacts
     SET connection_id = NULL, share_email = false,
       name_when_ended = (SELECT name FROM users WHERE id = $2)
     WHERE user_id = $1 AND other_id = $2 AND note <> '' AND connection_id IS NOT NULL`,
    [userId, otherId],
  );
}

export async function deleteContact(db: Db, userId: string, otherId: string): Promise<void> {
  await db.query('DELETE FROM contacts WHERE user_id = $1 AND other_id = $2', [userId, otherId]);
}
