// The one rule for what an attendee may see of another. These fragments take no input: a query
// that uses them passes the viewer's id as $1. The organizer side does not go through them.

/** Everyone whom the viewer blocked or who blocked the viewer, as a uuid[]. */
export const BLOCKED_WITH_VIEWER = `ARRAY(
  SELECT other_id FROM blocks WHERE user_id = $1
  UNION ALL SELECT user_id FROM blocks WHERE other_id = $1
)`;

/** Whether the visibility in this row of `users` lets the viewer see more than a name. */
export const SHOWS_PROFILE = `(
  users.visibility = 'public'
  OR users.id = $1
  OR users.visibility = 'contacts' AND users.id IN (
    SELECT other_id FROM contacts WHERE user_id = $1 AND connection_id IS NOT NULL
  )
)`;

/** The contract's Person with nothing but a name, from the two columns given. */
export function nameOnlyPerson(idColumn: string, nameColumn: string): string {
  return `json_build_object('id', ${idColumn}, 'name', ${nameColumn},
    'title', '', 'company', '', 'bio', '', 'photoUrl', NULL, 'nameOnly', true)`;
}

/**
 * A table of everyone who is not blocked, with `person` holding as much as the viewer may see.
 * Join it to what ties the two together. A contact, a request to the viewer or a post earns the
 * name at least; a shared edition earns nothing, so those queries also ask for `shows_profile`.
 */
export const SEEN_BY_VIEWER = `(
  SELECT users.id, users.number, users.name, users.search_text, ${SHOWS_PROFILE} AS shows_profile,
    CASE WHEN ${SHOWS_PROFILE}
      THEN json_build_object('id', users.id, 'name', users.name, 'title', users.title,
        'company', users.company, 'bio', users.bio, 'photoUrl', '/images/' || users.photo_id,
        'nameOnly', false)
      ELSE ${nameOnlyPerson('users.id', 'users.name')}
    END AS person
  FROM users
  WHERE users.id <> ALL (${BLOCKED_WITH_VIEWER})
)`;

/** A `person` column on its own, so that the rest of a query can be answered from an index. */
export function personWithId(idColumn: string): string {
  return `(SELECT person FROM ${SEEN_BY_VIEWER} described WHERE described.id = ${idColumn})`;
}

/** For looking `seen` up by id alone: even a public profile is closed to a total stranger. */
export const HAS_TIE_TO_VIEWER = `(
  seen.id = $1
  OR EXISTS (
    SELECT FROM memberships mine JOIN memberships theirs USING (edition_id)
    WHERE mine.user_id = $1 AND theirs.user_id = seen.id
  )
  OR EXISTS (
    SELECT FROM connections WHERE (requester_id, addressee_id) IN (($1, seen.id), (seen.id, $1))
  )
)`;

/** Whether anything shows the viewer the name of this row of `users`. */
export const NAME_KNOWN_TO_VIEWER = `(
  users.id IN (
    SELECT seen.id FROM ${SEEN_BY_VIEWER} seen
    WHERE seen.id = users.id AND seen.shows_profile AND ${HAS_TIE_TO_VIEWER}
  )
  OR EXISTS (SELECT FROM blocks WHERE user_id = $1 AND other_id = users.id)
  OR EXISTS (SELECT FROM connections WHERE requester_id = users.id AND addressee_id = $1)
  OR EXISTS (
    SELECT FROM threads
    WHERE first_user_id = least($1, users.id) AND second_user_id = greatest($1, users.id)
  )
  OR EXISTS (
    SELECT FROM messages
    JOIN threads ON threads.id = messages.thread_id AND threads.type = 'channel'
    JOIN memberships ON memberships.edition_id = threads.edition_id AND memberships.user_id = $1
    WHERE messages.sender_id = users.id
  )
)`;
