-- A dismissed invitation leaves My events but stays on the organizer's list, so the person can
-- still be checked in by name, and the next import does not mail them again.
ALTER TABLE memberships ADD invitation_dismissed boolean NOT NULL DEFAULT false;

CREATE TABLE invitation_mails (
  membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
  -- Whose daily allowance it is sent from.
  organizer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once it has been handed to the mail server.
  due_at timestamptz DEFAULT now(),
  refusals integer NOT NULL DEFAULT 0
);
CREATE INDEX invitation_mails_by_organizer ON invitation_mails (organizer_id);
CREATE INDEX invitation_mails_waiting ON invitation_mails (due_at) WHERE due_at IS NOT NULL;
