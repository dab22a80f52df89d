-- My Torah. A collection holds only saved clips, so removing a save takes it out of them all.

CREATE TABLE saves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  clip_id uuid NOT NULL REFERENCES clips,
  saved_at timestamptz NOT NULL,
  offline_requested boolean NOT NULL DEFAULT false,
  -- What an undo goes back to, when two devices saved without knowing of each other.
  previous_saved_at timestamptz,
  PRIMARY KEY (user_id, clip_id)
);

CREATE TABLE collections (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  reordered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON collections (user_id);

CREATE TABLE collection_items (
  collection_id uuid NOT NULL REFERENCES collections ON DELETE CASCADE,
  clip_id uuid NOT NULL REFERENCES clips,
  position integer NOT NULL,
  PRIMARY KEY (collection_id, clip_id)
);
