CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) <= 80),
  body text NOT NULL CHECK (char_length(body) <= 1000),
  push boolean NOT NULL,
  posted_at timestamptz NOT NULL DEFAULT now(),
  author_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX announcements_by_edition ON announcements (edition_id, posted_at DESC);
CREATE INDEX announcements_by_author ON announcements (author_id);

CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- A token belongs to one sign-in, and through it to a user, so it goes when either does.
CREATE TABLE push_tokens (
  sign_in_id uuid PRIMARY KEY REFERENCES sign_ins ON DELETE CASCADE,
  token text NOT NULL UNIQUE CHECK (token <> ''),
  platform push_platform NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
