-- The catalogue. An operator writes rabbis, clips and transcript_cues; triggers keep the rest.

CREATE FUNCTION is_media_key(key text) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN key ~ '^[^/\\.][^/\\]*(/[^/\\.][^/\\]*)*$';

CREATE FUNCTION are_topics(topics text[]) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN coalesce(array_ndims(topics), 1) = 1 AND cardinality(topics) <= 10 AND NOT EXISTS (
    SELECT FROM unnest(topics) AS topic
    WHERE topic IS NULL OR topic <> btrim(topic) OR char_length(topic) NOT BETWEEN 1 AND 60
  );

CREATE FUNCTION are_timed_words(words jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN jsonb_typeof(words) = 'array' AND words = jsonb_path_query_array(
    words,
    '$[*] ? (@.w.type() == "string" && @.startMs >= 0 && @.endMs >= @.startMs)'
  );

CREATE TABLE rabbis (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  bio text NOT NULL DEFAULT '',
  photo_url text NOT NULL,
  permission_granted boolean NOT NULL DEFAULT false,
  clip_count integer NOT NULL DEFAULT 0,
  CONSTRAINT name_must_have_1_to_120_characters CHECK (btrim(name) <> '' AND char_length(name) <= 120),
  CONSTRAINT photo_url_must_be_a_url_or_a_path_inside_media_dir
    CHECK (photo_url ~ '^https?://' OR is_media_key(photo_url))
);
CREATE INDEX ON rabbis (name, id) WHERE permission_granted;

CREATE TABLE clips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rabbi_id uuid NOT NULL REFERENCES rabbis,
  title text NOT NULL,
  topics text[] NOT NULL DEFAULT '{}',
  duration_sec integer NOT NULL,
  video_key text NOT NULL,
  thumbnail_key text NOT NULL,
  has_transcript boolean NOT NULL DEFAULT false,
  published_at timestamptz NOT NULL DEFAULT now(),
  status text NOT NULL DEFAULT 'published',
  CONSTRAINT title_must_have_1_to_200_characters CHECK (btrim(title) <> '' AND char_length(title) <= 200),
  CONSTRAINT topics_must_be_up_to_10_trimmed_names_of_1_to_60_characters CHECK (are_topics(topics)),
  CONSTRAINT duration_sec_must_be_positive CHECK (duration_sec > 0),
  CONSTRAINT video_key_must_be_a_path_inside_media_dir CHECK (is_media_key(video_key)),
  CONSTRAINT thumbnail_key_must_be_a_path_inside_media_dir CHECK (is_media_key(thumbnail_key)),
  CONSTRAINT status_must_be_published_or_withdrawn CHECK (status IN ('published', 'withdrawn'))
);
CREATE INDEX ON clips (rabbi_id, published_at, id);

CREATE TABLE transcript_cues (
  clip_id uuid NOT NULL REFERENCES clips ON DELETE CASCADE,
  index integer NOT NULL,
  start_ms integer NOT NULL,
  end_ms integer NOT NULL,
  text text NOT NULL,
  words jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (clip_id, index),
  CONSTRAINT cue_must_start_at_0_or_later_and_end_after_it_starts CHECK (0 <= start_ms AND start_ms < end_ms),
  CONSTRAINT text_must_have_1_to_1000_characters CHECK (btrim(text) <> '' AND char_length(text) <= 1000),
  CONSTRAINT "words_must_be_an_array_of_w_startMs_endMs" CHECK (are_timed_words(words))
);

-- What a learner may see. Every read of a clip goes through this view.
CREATE VIEW visible_clips AS
  SELECT clips.*, rabbis.name AS rabbi_name, rabbis.photo_url AS rabbi_photo_url
  FROM clips JOIN rabbis ON rabbis.id = clips.rabbi_id
  WHERE clips.status = 'published' AND rabbis.permission_granted;

-- Each visible clip is listed under 'all', 'rabbi:ID' and 'topic:NAME', at a random place. The feed
-- draws a few clips under a key with one index scan, whatever the size of the catalogue.
CREATE TABLE listings (
  clip_id uuid NOT NULL REFERENCES clips ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  place double precision NOT NULL DEFAULT random(),
  PRIMARY KEY (clip_id, key)
);
CREATE INDEX ON listings (key, place) INCLUDE (clip_id);

CREATE TABLE topics (
  name text PRIMARY KEY,
  clip_count integer NOT NULL
);

CREATE FUNCTION relist_clips(clip_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM listings WHERE clip_id = ANY (clip_ids);
  INSERT INTO listings (clip_id, key)
  SELECT id, keys.key
  FROM visible_clips,
    LATERAL (
      SELECT 'all' UNION SELECT 'rabbi:' || rabbi_id UNION SELECT 'topic:' || unnest(topics)
    ) AS keys (key)
  WHERE id = ANY (clip_ids);
END $$;

CREATE FUNCTION relist_changed_clips() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM relist_clips(array(SELECT id FROM changed));
  RETURN NULL;
END $$;
CREATE TRIGGER relist_inserted AFTER INSERT ON clips
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION relist_changed_clips();
CREATE TRIGGER relist_updated AFTER UPDATE ON clips
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION relist_changed_clips();

CREATE FUNCTION relist_clips_of_rabbi() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM relist_clips(array(SELECT id FROM clips WHERE rabbi_id = NEW.id));
  RETURN NULL;
END $$;
CREATE TRIGGER relist_on_permission AFTER UPDATE OF permission_granted ON rabbis
  FOR EACH ROW EXECUTE FUNCTION relist_clips_of_rabbi();

-- Clip counts follow the listings. The trigger's argument is +1 for inserts and -1 for deletes.
CREATE FUNCTION count_changed_listings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := TG_ARGV[0];
BEGIN
  UPDATE rabbis SET clip_count = clip_count + step * counted.clips
  FROM (SELECT key, count(*) AS clips FROM changed GROUP BY key) AS counted
  WHERE counted.key = 'rabbi:' || rabbis.id;

  INSERT INTO topics (name, clip_count)
  SELECT substring(key FROM '^topic:(.*)'), step * count(*)
  FROM changed WHERE key LIKE 'topic:%' GROUP BY key
  ON CONFLICT (name) DO UPDATE SET clip_count = topics.clip_count + excluded.clip_count;
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserted AFTER INSERT ON listings
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_changed_listings('+1');
CREATE TRIGGER count_deleted AFTER DELETE ON listings
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_changed_listings('-1');

CREATE FUNCTION mark_transcribed_clips() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE clips SET has_transcript = NOT has_transcript
  WHERE id IN (SELECT clip_id FROM changed)
    AND has_transcript <> EXISTS (SELECT FROM transcript_cues WHERE clip_id = clips.id);
  RETURN NULL;
END $$;
CREATE TRIGGER mark_inserted AFTER INSERT ON transcript_cues
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION mark_transcribed_clips();
CREATE TRIGGER mark_deleted AFTER DELETE ON transcript_cues
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION mark_transcribed_clips();

-- clip_count and has_transcript are the true ones, whatever an INSERT or an upsert says.
CREATE FUNCTION set_clip_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.clip_count := (SELECT count(*) FROM listings WHERE key = 'rabbi:' || NEW.id);
  RETURN NEW;
END $$;
CREATE TRIGGER set_clip_count BEFORE INSERT ON rabbis
  FOR EACH ROW EXECUTE FUNCTION set_clip_count();

CREATE FUNCTION set_has_transcript() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.has_transcript := EXISTS (SELECT FROM transcript_cues WHERE clip_id = NEW.id);
  RETURN NEW;
END $$;
CREATE TRIGGER set_has_transcript BEFORE INSERT ON clips
  FOR EACH ROW EXECUTE FUNCTION set_has_transcript();
