CREATE TABLE session_access (
  edition_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  session_id uuid NOT NULL,
  PRIMARY KEY (membership_id, session_id),
  FOREIGN KEY (edition_id, membership_id) REFERENCES memberships (edition_id, id) ON DELETE CASCADE,
  FOREIGN KEY (edition_id, session_id) REFERENCES sessions (edition_id, id) ON DELETE CASCADE
);
CREATE INDEX session_access_by_session ON session_access (session_id);

-- Every scan that was accepted, green or amber. Here and below, no session means the entrance.
CREATE TABLE scans (
  id uuid NOT NULL,
  edition_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  session_id uuid,
  at timestamptz NOT NULL,
  scanned_by uuid REFERENCES users ON DELETE SET NULL,
  -- An undone scan is kept, so that sending it again does not bring it back.
  undone boolean NOT NULL DEFAULT false,
  UNIQUE NULLS NOT DISTINCT (id, membership_id, session_id),
  FOREIGN KEY (edition_id, membership_id) REFERENCES memberships (edition_id, id) ON DELETE CASCADE,
  FOREIGN KEY (edition_id, session_id) REFERENCES sessions (edition_id, id) ON DELETE CASCADE
);
CREATE INDEX scans_by_membership ON scans (membership_id);
CREATE INDEX scans_by_session ON scans (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX scans_by_scanner ON scans (scanned_by);

-- What the scans of one person at one place add up to.
CREATE TABLE check_ins (
  edition_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  session_id uuid,
  -- The earliest time of any of them.
  at timestamptz NOT NULL,
  -- The one that reached the server first, and so was green.
  first_scan_id uuid NOT NULL,
  changed_in xid8 NOT NULL DEFAULT pg_current_xact_id(),
  UNIQUE NULLS NOT DISTINCT (membership_id, session_id),
  FOREIGN KEY (edition_id, membership_id) REFERENCES memberships (edition_id, id) ON DELETE CASCADE,
  FOREIGN KEY (edition_id, session_id) REFERENCES sessions (edition_id, id) ON DELETE CASCADE
);
CREATE INDEX check_ins_by_session ON check_ins (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX check_ins_by_change ON check_ins (edition_id, changed_in);

-- Lets a door recognise a badge without being able to make one. The phone computes the same.
CREATE FUNCTION badge_hash(badge_token text) RETURNS text
  LANGUAGE sql STABLE
  RETURN left(encode(sha256(badge_token::bytea), 'hex'), 24);

-- All that the organizer side may see of a person. An invitation never shows an account's profile.
CREATE VIEW attendees AS
SELECT memberships.id, memberships.edition_id, memberships.user_id, memberships.role,
  coalesce(users.name, memberships.invited_name) AS name,
  coalesce(users.company, memberships.invited_company) AS company,
  coalesce(users.email, memberships.invited_email) AS email,
  coalesce(users.badge_search_text, memberships.invited_search_text) AS search_text,
  badge_hash(memberships.badge_token) AS badge_hash,
  (
    SELECT at FROM check_ins WHERE membership_id = memberships.id AND session_id IS NULL
  ) AS checked_in_at,
  ARRAY(
    SELECT session_id FROM session_access WHERE membership_id = memberships.id ORDER BY session_id
  ) AS allowed_session_ids
FROM memberships LEFT JOIN users ON users.id = memberships.user_id;

-- A door downloads the roster once, and from then on only what has changed. `changed_in` is the
-- transaction that last changed a row, and the triggers keep it true whoever does the writing.
ALTER TABLE memberships ADD changed_in xid8 NOT NULL DEFAULT pg_current_xact_id();
CREATE INDEX memberships_by_change ON memberships (changed_in);

CREATE TABLE voided_badges (
  edition_id uuid NOT NULL,
  badge_hash text NOT NULL,
  changed_in xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX voided_badges_by_change ON voided_badges (edition_id, changed_in);

CREATE FUNCTION note_changed_membership() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_in = pg_current_xact_id();
  RETURN NEW;
END $$;
CREATE TRIGGER note_change BEFORE UPDATE ON memberships
  FOR EACH ROW EXECUTE FUNCTION note_changed_membership();

CREATE FUNCTION note_renamed_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships SET changed_in = DEFAULT WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER note_rename AFTER UPDATE ON users
  FOR EACH ROW WHEN (OLD.name <> NEW.name OR OLD.company <> NEW.company)
  EXECUTE FUNCTION note_renamed_user();

CREATE FUNCTION note_voided_badge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO voided_badges VALUES (OLD.edition_id, badge_hash(OLD.badge_token));
  RETURN NULL;
END $$;
CREATE TRIGGER note_voiding AFTER DELETE ON memberships
  FOR EACH ROW EXECUTE FUNCTION note_voided_badge();
