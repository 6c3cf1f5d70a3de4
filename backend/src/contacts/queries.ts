import type { Contact, ContactChanges } from '@wellmet/contract/contacts';
import { fromTheOtherSide } from '@wellmet/contract/reasons';
import { allRows, asInstant, prepared, type Db } from '../db/query.ts';
import { listSummaries } from '../editions/queries.ts';
import { nameOnlyPerson, SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

// What both kinds of entry take from the user's own side.
const OWN_COLUMNS = `mine.other_id, mine.edition_id, mine.note, mine.follow_up, mine.share_email`;

// IS TRUE has the user's editions read once, where the planner would join them for each contact.
const CONNECTED = `
  SELECT ${OWN_COLUMNS}, seen.name, seen.person, connections.reasons,
    connections.note AS request_note, connections.requester_id = $1 AS requested_by_me,
    connections.accepted_at,
    (SELECT email FROM users WHERE id = theirs.user_id AND theirs.share_email),
    ARRAY(
      SELECT edition_id FROM memberships
      WHERE user_id = seen.id AND seen.shows_profile
        AND edition_id IN (SELECT edition_id FROM memberships WHERE user_id = $1) IS TRUE
      ORDER BY edition_id
    ) AS shared_edition_ids
  FROM contacts mine
  JOIN connections ON connections.id = mine.connection_id
  JOIN contacts theirs ON theirs.user_id = mine.other_id AND theirs.other_id = $1
  JOIN ${SEEN_BY_VIEWER} seen ON seen.id = mine.other_id
  WHERE mine.user_id = $1`;

const ENDED = `
  SELECT ${OWN_COLUMNS}, name_when_ended, ${nameOnlyPerson('other_id', 'name_when_ended')},
    '[]', '', false, NULL, NULL, '{}'
  FROM contacts mine
  WHERE mine.user_id = $1 AND connection_id IS NULL`;

/** The user's contacts, newest edition first and then by name; or only the one with `otherId`. */
export async function listContacts(db: Db, userId: string, otherId?: string): Promise<Contact[]> {
  const entries = await allRows<Omit<Contact, 'editionMet'> & { editionId: string }>(
    db,
    prepared(`SELECT person, edition_id AS "editionId", reasons, request_note AS "requestNote",
       requested_by_me AS "requestedByMe", ${asInstant('accepted_at')} AS "connectedAt",
       note, follow_up AS "followUp", share_email AS "shareEmail", email,
       to_json(shared_edition_ids) AS "sharedEditionIds", accepted_at IS NULL AS ended,
       (
         SELECT id FROM threads
         WHERE first_user_id = least($1, other_id) AND second_user_id = greatest($1, other_id)
       ) AS "threadId"
     FROM (${CONNECTED} UNION ALL ${ENDED}) entries
     WHERE $2::uuid IS NULL OR other_id = $2
     ORDER BY name, other_id`),
    [userId, otherId],
  );
  if (entries.length === 0) return [];
  const editions = await listSummaries(db, [...new Set(entries.map(({ editionId }) => editionId))]);

  return editions.flatMap((editionMet) =>
    entries
      .filter(({ editionId }) => editionId === editionMet.id)
      .map((entry) =>
        Object.assign(entry, {
          editionMet,
          reasons: entry.requestedByMe ? entry.reasons : fromTheOtherSide(entry.reasons),
        }),
      ),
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
