-- An image belongs to a person (their photo) or to an edition (its map, a sponsor's logo).
CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE CASCADE,
  edition_id uuid REFERENCES editions ON DELETE CASCADE,
  webp bytea NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  CHECK (num_nonnulls(user_id, edition_id) = 1)
);
CREATE INDEX images_by_user ON images (user_id);

ALTER TABLE users ADD photo_id uuid REFERENCES images ON DELETE SET NULL;
CREATE INDEX users_by_photo ON users (photo_id) WHERE photo_id IS NOT NULL;

ALTER TABLE editions ADD map_image_id uuid REFERENCES images ON DELETE SET NULL;
