-- The job that removes the media of deleted places and maps reads these.
CREATE INDEX places_deleted_index ON places (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX maps_deleted_index ON maps (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TYPE object_kind AS ENUM ('media', 'avatar');

-- Stored objects that may have no row referring to them. A candidate is written before each
-- upload and with each deletion, and a job checks it once no upload can still be in progress.
CREATE TABLE orphan_candidates (
    owner_id uuid NOT NULL,
    kind object_kind NOT NULL,
    object_id uuid NOT NULL,
    check_after timestamptz NOT NULL DEFAULT now() + interval '1 hour',
    PRIMARY KEY (owner_id, kind, object_id)
);
CREATE INDEX orphan_candidates_due_index ON orphan_candidates (check_after);

-- The cascade from a place to its media would otherwise leave the objects in the bucket. A purged
-- owner is already gone here, and the purge deletes all of their objects by prefix.
CREATE FUNCTION record_orphaned_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO orphan_candidates (owner_id, kind, object_id)
    SELECT users.id, 'media', media.id FROM users, media
    WHERE users.id = OLD.owner_id AND media.place_id = OLD.id
    ON CONFLICT DO NOTHING;
    RETURN OLD;
END
$$;
CREATE TRIGGER record_orphaned_media BEFORE DELETE ON places
    FOR EACH ROW EXECUTE FUNCTION record_orphaned_media();
