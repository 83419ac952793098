-- The place that "Add to my map" copied this one from.
ALTER TABLE places ADD COLUMN source_place_id uuid REFERENCES places ON DELETE SET NULL;
CREATE INDEX places_source_index ON places (source_place_id) WHERE source_place_id IS NOT NULL;

-- A constraint, so that it holds for publishing and for every way of adding or editing a place.
ALTER TABLE places ADD CONSTRAINT places_public_note_check CHECK (NOT is_public OR note <> '');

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
