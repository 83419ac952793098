CREATE TYPE language AS ENUM ('en', 'he');
CREATE TYPE visibility AS ENUM ('private', 'shared', 'public');
CREATE TYPE map_source AS ENUM ('manual', 'forwarded_post', 'imported_list');
CREATE TYPE media_kind AS ENUM ('photo', 'video');
CREATE TYPE category AS ENUM (
    'food', 'cafe', 'bar', 'sight', 'viewpoint', 'nature',
    'beach', 'stay', 'culture', 'shopping', 'activity', 'other'
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and in lower case.
    email text NOT NULL,
    password_hash text,
    display_name text NOT NULL,
    bio text,
    avatar_id uuid,
    language language NOT NULL DEFAULT 'en',
    is_creator boolean NOT NULL DEFAULT false,
    terms_accepted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    suspended_at timestamptz,
    deleted_at timestamptz,
    is_active boolean NOT NULL
        GENERATED ALWAYS AS (suspended_at IS NULL AND deleted_at IS NULL) STORED
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

CREATE TABLE maps (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    description text,
    country_code text CONSTRAINT maps_country_code_fkey REFERENCES countries,
    visibility visibility NOT NULL DEFAULT 'private',
    share_token text UNIQUE,
    source map_source NOT NULL DEFAULT 'manual',
    -- The one map per user that holds forwarded places. It is never listed or shared.
    is_hidden boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    published_at timestamptz,
    deleted_at timestamptz,
    -- Maintained by triggers.
    place_count integer NOT NULL DEFAULT 0,
    is_owner_active boolean NOT NULL DEFAULT true,
    is_listed boolean NOT NULL GENERATED ALWAYS AS
        (visibility = 'public' AND deleted_at IS NULL AND is_owner_active) STORED,
    CHECK (is_hidden = (country_code IS NULL)),
    CHECK (NOT is_hidden OR visibility = 'private'),
    CHECK (visibility <> 'private' OR share_token IS NULL),
    CHECK (visibility <> 'shared' OR share_token IS NOT NULL),
    CHECK (visibility <> 'public' OR published_at IS NOT NULL)
);
CREATE INDEX maps_owner_index ON maps (owner_id);
CREATE UNIQUE INDEX maps_hidden_key ON maps (owner_id) WHERE is_hidden;
CREATE INDEX maps_listed_by_country_index ON maps (country_code, published_at, id) WHERE is_listed;
CREATE INDEX maps_listed_by_owner_index ON maps (owner_id, published_at, id)
    INCLUDE (country_code) WHERE is_listed;

CREATE TABLE places (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    map_id uuid NOT NULL REFERENCES maps ON DELETE CASCADE,
    name text NOT NULL,
    lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
    address text,
    -- The country that contains the position, which can differ from the map's.
    country_code text REFERENCES countries,
    provider_place_id text,
    category category NOT NULL DEFAULT 'other',
    -- The layer or folder of the custom map or file that the place was imported from.
    layer text,
    note text NOT NULL DEFAULT '',
    sort_order integer NOT NULL,
    booking_url text,
    discount_text text,
    -- The place that "Add to my map" copied this one from.
    source_place_id uuid REFERENCES places ON DELETE SET NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    location point NOT NULL GENERATED ALWAYS AS (point(lng, lat)) STORED,
    tile_key bigint NOT NULL GENERATED ALWAYS AS (position_tile_key(lat, lng)) STORED,
    -- Copied from the map by triggers, so that partial indexes can cover public reads.
    owner_id uuid NOT NULL,
    is_public boolean NOT NULL,
    -- When the place was added or its map was published, whichever is later. Triggers keep it NULL
    -- for a place that is not in the Feed.
    feed_time timestamptz,
    -- A constraint, so that it holds for publishing and for every way of adding or editing a place.
    CONSTRAINT places_public_note_check CHECK (NOT is_public OR note <> '')
);
CREATE INDEX places_map_index ON places (map_id, sort_order);
CREATE INDEX places_public_location_index ON places USING spgist (location)
    INCLUDE (id, owner_id, category, feed_time) WHERE is_public;
CREATE INDEX places_public_tile_index ON places (tile_key) WHERE is_public;
CREATE INDEX places_owner_index ON places (owner_id);
CREATE INDEX places_source_index ON places (source_place_id) WHERE source_place_id IS NOT NULL;

CREATE TABLE media (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    kind media_kind NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    duration_seconds float8,
    placeholder_hash text NOT NULL,
    sort_order integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((kind = 'video') = (duration_seconds IS NOT NULL))
);
CREATE INDEX media_place_index ON media (place_id, sort_order);
