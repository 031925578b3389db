CREATE TABLE content_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('article', 'video')),
  language text NOT NULL,
  topics text[] NOT NULL,
  title text NOT NULL,
  summary text NOT NULL DEFAULT '',
  -- The words of the title and summary, without case or accents.
  search_words tsvector NOT NULL,
  -- Markdown: the article, or the video's transcript.
  body text NOT NULL,
  reading_minutes integer NOT NULL,
  -- The name in MEDIA_DIR, and the unguessable part of the address that serves it.
  video_file text,
  video_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  duration_sec integer,
  model_written boolean NOT NULL DEFAULT false,
  revision integer NOT NULL DEFAULT 1,
  -- Null for a draft. Both instants are page keys, which carry milliseconds and no more.
  published_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL
);
-- A page of the library, in the reader's language or in the others, of one type or of both.
CREATE INDEX ON content_items (language, published_at, id) WHERE published_at IS NOT NULL;
CREATE INDEX ON content_items (published_at, id) WHERE published_at IS NOT NULL;
CREATE INDEX ON content_items (type, language, published_at, id) WHERE published_at IS NOT NULL;
CREATE INDEX ON content_items (type, published_at, id) WHERE published_at IS NOT NULL;
CREATE INDEX ON content_items (updated_at, id);
-- Writes are rare, and every search would have to read the list of pending ones.
CREATE INDEX ON content_items USING gin (search_words) WITH (fastupdate = off);

-- Whatever a client is shown comes through this view.
CREATE VIEW published_content AS SELECT * FROM content_items WHERE published_at IS NOT NULL;

CREATE TABLE saved_content (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  content_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  saved_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, content_id)
);
CREATE INDEX ON saved_content (user_id, saved_at, content_id);
CREATE INDEX ON saved_content (content_id);

-- A name stays here after its item is deleted, so the item does not come back.
CREATE TABLE delivered_starter_items (
  name text PRIMARY KEY
);
