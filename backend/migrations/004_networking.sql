CREATE TYPE interest_side AS ENUM ('offer', 'seek');
CREATE TYPE connection_status AS ENUM ('pending', 'accepted', 'declined');

CREATE TABLE interests (
  user_id uuid NOT NULL,
  user_number integer NOT NULL,
  edition_id uuid NOT NULL,
  topic_id integer NOT NULL,
  side interest_side NOT NULL,
  PRIMARY KEY (user_id, edition_id, topic_id),
  FOREIGN KEY (user_id, edition_id) REFERENCES memberships (user_id, edition_id) ON DELETE CASCADE,
  FOREIGN KEY (user_number, user_id) REFERENCES users (number, id) ON DELETE CASCADE,
  FOREIGN KEY (edition_id, topic_id) REFERENCES topics (edition_id, id) ON DELETE CASCADE
);
-- Suggestions are totalled from this index alone.
CREATE INDEX interests_by_topic ON interests (topic_id, side, user_number);

CREATE TABLE hidden_suggestions (
  user_id uuid NOT NULL,
  edition_id uuid NOT NULL,
  other_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  note text NOT NULL DEFAULT '',
  PRIMARY KEY (user_id, edition_id, other_id),
  FOREIGN KEY (user_id, edition_id) REFERENCES memberships (user_id, edition_id) ON DELETE CASCADE
);
CREATE INDEX hidden_suggestions_by_other ON hidden_suggestions (other_id);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (other_id <> user_id),
  -- As it was when blocked: a block must not be a way to keep watching someone.
  other_name text COLLATE "und-x-icu" NOT NULL,
  PRIMARY KEY (user_id, other_id)
);
CREATE INDEX blocks_by_other ON blocks (other_id);

CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status connection_status NOT NULL DEFAULT 'pending',
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 300),
  -- From the requester's side, as they stood when the request was sent.
  reasons jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  accepted_at timestamptz,
  CHECK (requester_id <> addressee_id),
  CHECK ((status = 'accepted') = (accepted_at IS NOT NULL))
);
CREATE UNIQUE INDEX connections_one_per_pair
  ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX connections_by_requester ON connections (requester_id);
CREATE INDEX connections_by_addressee ON connections (addressee_id);
CREATE INDEX connections_by_edition ON connections (edition_id);

-- One person's side of an accepted connection. A side that holds a note outlives the
-- connection, under the name that the other person had when they ended it.
CREATE TABLE contacts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edition_id uuid NOT NULL REFERENCES editions,
  connection_id uuid REFERENCES connections ON DELETE CASCADE,
  name_when_ended text COLLATE "und-x-icu",
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 2000),
  follow_up boolean NOT NULL DEFAULT false,
  share_email boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, other_id),
  CHECK ((connection_id IS NULL) = (name_when_ended IS NOT NULL))
);
CREATE INDEX contacts_by_other ON contacts (other_id);
CREATE INDEX contacts_by_connection ON contacts (connection_id);
