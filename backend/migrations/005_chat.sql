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
  CHECK (first_user_id < second_user_id),
  UNIQUE (first_user_id, second_user_id)
);
CREATE INDEX threads_by_second_user ON threads (second_user_id);
CREATE INDEX threads_by_edition ON threads (edition_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) <= 2000),
  sent_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (thread_id, seq),
  UNIQUE (sender_id, client_id)
);
