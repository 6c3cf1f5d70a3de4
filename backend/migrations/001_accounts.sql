CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE visibility AS ENUM ('public', 'contacts', 'nobody');

-- 32 hexadecimal characters from the server's strong random source.
CREATE FUNCTION random_token() RETURNS text
  LANGUAGE sql VOLATILE
  RETURN replace(gen_random_uuid()::text, '-', '');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A short second key, by which suggestions are totalled. It never leaves the server.
  number integer GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text COLLATE "und-x-icu" NOT NULL DEFAULT '',
  title text NOT NULL DEFAULT '',
  company text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
  -- Name, title and company after foldForSearch. Never the e-mail address.
  search_text text NOT NULL DEFAULT '',
  -- Name and company, for the search of an organizer, who may not see the title.
  badge_search_text text NOT NULL DEFAULT '',
  visibility visibility NOT NULL DEFAULT 'nobody',
  connect_code text NOT NULL UNIQUE DEFAULT random_token(),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (number, id) INCLUDE (name, visibility)
);
CREATE INDEX users_by_name ON users (name, id) INCLUDE (search_text, visibility);
CREATE INDEX users_search ON users USING gin (search_text gin_trgm_ops);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hmac text NOT NULL,
  guesses integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_ins_by_user ON sign_ins (user_id);

-- The columns are the ones that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
