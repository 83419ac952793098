CREATE TYPE forward_source_type AS ENUM
    ('social_post', 'map_place', 'map_list', 'custom_map', 'file');
CREATE TYPE forward_status AS ENUM ('queued', 'fetching', 'extracting', 'ready', 'failed');

CREATE TABLE forward_jobs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source_type forward_source_type NOT NULL,
    source_url text CHECK ((source_url IS NULL) = (source_type = 'file')),
    service text,
    -- The place's name as the share text gave it.
    label text,
    -- Pasted by the user. A fetched caption is not stored, apart from the excerpt in title.
    caption text,
    -- Identifies the post or custom map as the link does, and as following the link revealed.
    link_key text,
    content_key text,
    status forward_status NOT NULL DEFAULT 'queued',
    attempt_count integer NOT NULL DEFAULT 0,
    title text,
    -- A versioned document; see StoredResult.
    result jsonb,
    candidate_count integer NOT NULL DEFAULT 0,
    unresolved_count integer NOT NULL DEFAULT 0,
    saved_indexes integer[] NOT NULL DEFAULT '{}',
    map_id uuid REFERENCES maps ON DELETE SET NULL,
    error_code text,
    error_message text,
    created_at timestamptz NOT NULL DEFAULT now(),
    is_finished boolean NOT NULL GENERATED ALWAYS AS (status IN ('ready', 'failed')) STORED
);
CREATE INDEX forward_jobs_user_index ON forward_jobs (user_id, id);
CREATE INDEX forward_jobs_link_index ON forward_jobs (user_id, link_key);
CREATE INDEX forward_jobs_content_index ON forward_jobs (user_id, content_key);
CREATE INDEX forward_jobs_unfinished_index ON forward_jobs (user_id) WHERE NOT is_finished;
CREATE INDEX forward_jobs_map_index ON forward_jobs (map_id) WHERE map_id IS NOT NULL;
