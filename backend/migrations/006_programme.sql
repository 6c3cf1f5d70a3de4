CREATE TYPE sponsor_tier AS ENUM ('gold', 'silver', 'bronze');

CREATE TABLE tracks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  name text COLLATE "und-x-icu" NOT NULL,
  color text NOT NULL CHECK (color ~ '^#[0-9A-F]{6}$'),
  UNIQUE (edition_id, id)
);
CREATE UNIQUE INDEX tracks_by_name ON tracks (edition_id, lower(name));

CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  name text COLLATE "und-x-icu" NOT NULL,
  map_x double precision CHECK (map_x BETWEEN 0 AND 1),
  map_y double precision CHECK (map_y BETWEEN 0 AND 1),
  CHECK ((map_x IS NULL) = (map_y IS NULL)),
  UNIQUE (edition_id, id)
);
CREATE UNIQUE INDEX rooms_by_name ON rooms (edition_id, lower(name));

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  track_id uuid,
  room_id uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  speakers text[] NOT NULL DEFAULT '{}',
  restricted boolean NOT NULL DEFAULT false,
  capacity integer CHECK (capacity > 0),
  -- What an imported file called it, so that importing the file again finds it.
  import_id text,
  UNIQUE (edition_id, id),
  CONSTRAINT sessions_room FOREIGN KEY (edition_id, room_id) REFERENCES rooms (edition_id, id),
  CONSTRAINT sessions_track FOREIGN KEY (edition_id, track_id) REFERENCES tracks (edition_id, id)
    ON DELETE SET NULL (track_id)
);

CREATE TABLE saved_sessions (
  user_id uuid NOT NULL,
  edition_id uuid NOT NULL,
  session_id uuid NOT NULL,
  PRIMARY KEY (user_id, edition_id, session_id),
  FOREIGN KEY (user_id, edition_id) REFERENCES memberships (user_id, edition_id) ON DELETE CASCADE,
  FOREIGN KEY (edition_id, session_id) REFERENCES sessions (edition_id, id) ON DELETE CASCADE
);
CREATE INDEX saved_sessions_by_session ON saved_sessions (session_id);

-- These keys keep one edition's images out of another's map and sponsors.
ALTER TABLE images ADD UNIQUE (edition_id, id);
ALTER TABLE editions
  DROP CONSTRAINT editions_map_image_id_fkey,
  ADD FOREIGN KEY (id, map_image_id) REFERENCES images (edition_id, id)
    ON DELETE SET NULL (map_image_id);

CREATE TABLE sponsors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  edition_id uuid NOT NULL REFERENCES editions ON DELETE CASCADE,
  name text COLLATE "und-x-icu" NOT NULL,
  tier sponsor_tier NOT NULL,
  description text NOT NULL DEFAULT '',
  url text NOT NULL DEFAULT '' CHECK (url = '' OR url ~* '^https?://'),
  logo_id uuid,
  FOREIGN KEY (edition_id, logo_id) REFERENCES images (edition_id, id) ON DELETE SET NULL (logo_id)
);
CREATE INDEX sponsors_by_edition ON sponsors (edition_id);

-- The agenda's version. A phone that has it is answered without reading a single session.
ALTER TABLE editions ADD agenda_changed_at timestamptz NOT NULL DEFAULT now();

-- now() stands still during a transaction, so a large import updates the edition once.
CREATE FUNCTION note_agenda_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE editions SET agenda_changed_at = now()
  WHERE id = coalesce(NEW.edition_id, OLD.edition_id) AND agenda_changed_at <> now();
  RETURN NULL;
END $$;

CREATE TRIGGER agenda_changed AFTER INSERT OR UPDATE OR DELETE ON tracks
  FOR EACH ROW EXECUTE FUNCTION note_agenda_change();
CREATE TRIGGER agenda_changed AFTER INSERT OR UPDATE OR DELETE ON rooms
  FOR EACH ROW EXECUTE FUNCTION note_agenda_change();
CREATE TRIGGER agenda_changed AFTER INSERT OR UPDATE OR DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION note_agenda_change();
