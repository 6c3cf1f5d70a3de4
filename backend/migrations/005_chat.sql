CREATE TYPE thread_type AS ENUM ('direct', 'channel');

-- A direct thread belongs to a pair, lower id first, and outlives their connection.
-- A channel's thread belongs to an edition.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type thread_type NOT NULL,
  -- The channel's edition, or the edition where the pair met.
  edition_id uuid NOT NULL REFERENCES editions,
  first_user_id uuid REFERENCES users ON DELETE SET NULL,
  second_user_id uuid REFERENCES users ON DELETE SET NULL,
  last_seq integer NOT NULL DEFAULT 0,
  -- Goes up when messages that were already sent would now read differently. A phone whose
  -- saved messages are of another revision fetches them again.
  revision integer NOT NULL DEFAULT 0,
  CHECK (first_user_id < second_user_id),
  UNIQUE (first_user_id, second_user_id),
  UNIQUE (edition_id, id)
);
CREATE INDEX threads_by_second_user ON threads (second_user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) <= 2000),
  sent_at timestamptz NOT NULL DEFAULT now(),
  -- A removed message keeps its row, so that a late retry cannot post it again.
  removed boolean NOT NULL DEFAULT false CHECK (NOT removed OR body = ''),
  UNIQUE (thread_id, seq),
  UNIQUE (sender_id, client_id)
);

-- How far each person has read. Nobody else is ever told.
CREATE TABLE thread_reads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  seq integer NOT NULL,
  PRIMARY KEY (user_id, thread_id)
);

-- A channel shares its id with its thread.
CREATE TABLE channels (
  id uuid PRIMARY KEY,
  edition_id uuid NOT NULL,
  name text COLLATE "und-x-icu" NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  joined_on_arrival boolean NOT NULL DEFAULT false,
  UNIQUE (edition_id, id),
  FOREIGN KEY (edition_id, id) REFERENCES threads (edition_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX channels_by_name ON channels (edition_id, lower(name));

CREATE TABLE channel_members (
  user_id uuid NOT NULL,
  edition_id uuid NOT NULL,
  channel_id uuid NOT NULL,
  PRIMARY KEY (user_id, channel_id),
  FOREIGN KEY (user_id, edition_id) REFERENCES memberships (user_id, edition_id) ON DELETE CASCADE,
  FOREIGN KEY (edition_id, channel_id) REFERENCES channels (edition_id, id) ON DELETE CASCADE
);

-- Only open reports are kept.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (reported_id <> reporter_id),
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  -- A copy, so that an organizer cannot blank a report by removing their own post.
  message_body text CHECK ((message_body IS NULL) = (message_id IS NULL)),
  note text NOT NULL CHECK (char_length(note) <= 1000),
  -- To the millisecond, which is what a cursor can hold.
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX reports_by_edition ON reports (edition_id, created_at, id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_reported ON reports (reported_id);
CREATE INDEX reports_by_message ON reports (message_id);

-- A message reads differently once its sender is renamed, hidden, deleted, blocked or unblocked.
-- Triggers see to the revision, so that no way of doing those things can forget it.
CREATE FUNCTION revise_threads_of(sender_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  UPDATE threads SET revision = revision + 1
  WHERE id IN (
    SELECT id FROM threads
    WHERE id IN (SELECT thread_id FROM messages WHERE sender_id = ANY (sender_ids))
    -- The fixed order keeps two of these from deadlocking.
    ORDER BY id FOR NO KEY UPDATE
  )
$$;

CREATE FUNCTION revise_threads_of_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM revise_threads_of(ARRAY[OLD.id]);
  RETURN OLD;
END
$$;

CREATE TRIGGER sender_changed AFTER UPDATE ON users FOR EACH ROW
  WHEN ((OLD.name, OLD.photo_id, OLD.visibility)
    IS DISTINCT FROM (NEW.name, NEW.photo_id, NEW.visibility))
  EXECUTE FUNCTION revise_threads_of_user();

-- Before, while the messages still name their sender.
CREATE TRIGGER sender_deleted BEFORE DELETE ON users FOR EACH ROW
  EXECUTE FUNCTION revise_threads_of_user();

CREATE FUNCTION revise_threads_of_block() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM revise_threads_of(ARRAY[NEW.user_id, NEW.other_id, OLD.user_id, OLD.other_id]);
  RETURN NULL;
END
$$;

CREATE TRIGGER block_changed AFTER INSERT OR DELETE ON blocks FOR EACH ROW
  EXECUTE FUNCTION revise_threads_of_block();
