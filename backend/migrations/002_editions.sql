CREATE TYPE member_role AS ENUM ('attendee', 'organizer');

CREATE TABLE editions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  timezone text NOT NULL,
  city text NOT NULL,
  invite_code text NOT NULL UNIQUE CHECK (invite_code ~ '^[A-Z0-9]{6}$'),
  created_by uuid REFERENCES users ON DELETE SET NULL
);

CREATE TABLE topics (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  name text COLLATE "und-x-icu" NOT NULL CHECK (char_length(name) <= 120),
  UNIQUE (edition_id, id)
);
CREATE UNIQUE INDEX topics_by_name ON topics (edition_id, lower(name));

-- A membership without a user is an invitation, and holds only what the organizer typed.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invited_email text CHECK (invited_email = lower(invited_email)),
  invited_name text COLLATE "und-x-icu" NOT NULL DEFAULT '',
  invited_company text NOT NULL DEFAULT '',
  -- The invited name and company after foldForSearch.
  invited_search_text text NOT NULL DEFAULT '',
  role member_role NOT NULL DEFAULT 'attendee',
  badge_token text NOT NULL UNIQUE DEFAULT random_token(),
  joined_at timestamptz,
  CHECK ((user_id IS NULL) = (invited_email IS NOT NULL)),
  UNIQUE (edition_id, id),
  UNIQUE (user_id, edition_id),
  UNIQUE (invited_email, edition_id)
);
CREATE INDEX memberships_organizers ON memberships (edition_id) WHERE role = 'organizer';

-- Accounts that an organizer removed. They cannot rejoin by code.
CREATE TABLE barred_members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  PRIMARY KEY (user_id, edition_id)
);
