CREATE TYPE library_collection AS ENUM ('saved_maps', 'saved_places', 'visits');
CREATE TYPE operation_status AS ENUM ('applied', 'merged', 'conflict', 'rejected');

-- Every write to a library locks this row and raises revision. Revisions therefore commit in
-- order, and a reader that has seen revision n has seen all earlier ones.
CREATE TABLE libraries (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL
);

-- A removed entry stays, with is_present false, so that other devices learn of the removal.
-- There is no foreign key to the target, because an entry outlives it.
CREATE TABLE library_entries (
    user_id uuid NOT NULL REFERENCES libraries ON DELETE CASCADE,
    collection library_collection NOT NULL,
    target_id uuid NOT NULL,
    is_present boolean NOT NULL,
    -- Raised by every add.
    version integer NOT NULL,
    -- The library's revision at the last change of this row.
    revision bigint NOT NULL,
    saved_at timestamptz NOT NULL,
    share_token text,
    -- The saved map, or the map of the place.
    map_id uuid NOT NULL,
    -- What the user keeps of a place after it stops being visible.
    name text,
    lat float8,
    lng float8,
    category category,
    country_code text,
    PRIMARY KEY (user_id, collection, target_id)
);
CREATE INDEX library_entries_revision_index ON library_entries (user_id, revision);
CREATE INDEX library_entries_map_index ON library_entries (map_id) WHERE is_present;

-- The result of every operation, so that a repeated request changes nothing.
CREATE TABLE library_operations (
    user_id uuid NOT NULL REFERENCES libraries ON DELETE CASCADE,
    id uuid NOT NULL,
    status operation_status NOT NULL,
    version integer,
    PRIMARY KEY (user_id, id)
);

-- The viewer's own maps, and those of map_ids that the token at the same index opens. revision
-- changes with anything that a device shows of the map or its places. share_token is set only
-- where the map cannot be read without it.
CREATE FUNCTION map_revisions(viewer_id uuid, session_id uuid, map_ids uuid[], tokens text[])
RETURNS TABLE (id uuid, revision text, share_token text, place_count integer, is_own boolean)
LANGUAGE sql STABLE AS $$
    SELECT DISTINCT maps.id,
        left(md5(concat_ws(':',
            extract(epoch FROM maps.updated_at), maps.version, maps.place_count, maps.is_listed,
            maps.share_token, users.display_name, users.avatar_id,
            -- The media URLs of an owner's unlisted map are signed for one session.
            CASE WHEN maps.owner_id = viewer_id AND NOT maps.is_listed THEN session_id END
        )), 16),
        CASE WHEN NOT maps.is_listed AND maps.owner_id IS DISTINCT FROM viewer_id
            THEN maps.share_token END,
        maps.place_count,
        maps.owner_id IS NOT DISTINCT FROM viewer_id AND NOT maps.is_hidden
    FROM (
        SELECT * FROM unnest(map_ids, tokens)
        UNION
        SELECT id, NULL FROM maps WHERE owner_id = viewer_id AND NOT is_hidden
    ) requested (id, token)
    JOIN LATERAL visible_maps(viewer_id, requested.token) maps ON maps.id = requested.id
    JOIN users ON users.id = maps.owner_id
$$;
