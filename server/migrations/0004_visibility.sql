-- Who may see what. Every read selects from one of these functions instead of from the table;
-- PostgreSQL inlines them, so indexes still apply. viewer_id is NULL for a guest.

-- A block hides both users from each other.
CREATE FUNCTION blocked_user_ids(viewer_id uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
$$;

CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF users LANGUAGE sql STABLE AS $$
    SELECT * FROM users WHERE is_active AND id NOT IN (SELECT * FROM blocked_user_ids(viewer_id))
$$;

-- Maps that the viewer may open: their own, listed ones, and the one that the token names.
CREATE FUNCTION visible_maps(viewer_id uuid, token text) RETURNS SETOF maps
LANGUAGE sql STABLE AS $$
    SELECT * FROM maps
    WHERE deleted_at IS NULL
        AND is_owner_active
        AND (is_listed OR owner_id = viewer_id OR share_token = token)
        AND owner_id NOT IN (SELECT * FROM blocked_user_ids(viewer_id))
$$;

CREATE FUNCTION visible_places(viewer_id uuid, token text) RETURNS SETOF places
LANGUAGE sql STABLE AS $$
    SELECT places.* FROM places
    JOIN visible_maps(viewer_id, token) maps ON maps.id = places.map_id
    WHERE places.deleted_at IS NULL
$$;

-- The public subsets of the two functions above, for discovery: Browse, search, nearby and Feed.
CREATE FUNCTION listed_maps(viewer_id uuid) RETURNS SETOF maps LANGUAGE sql STABLE AS $$
    SELECT * FROM maps
    WHERE is_listed AND owner_id NOT IN (SELECT * FROM blocked_user_ids(viewer_id))
$$;

CREATE FUNCTION listed_places(viewer_id uuid) RETURNS SETOF places LANGUAGE sql STABLE AS $$
    SELECT * FROM places
    WHERE is_public AND owner_id NOT IN (SELECT * FROM blocked_user_ids(viewer_id))
$$;

-- The triggers below propagate users.is_active to maps.is_listed to places.is_public, in the
-- transaction that makes the change. Lock order is user, map, place.

CREATE FUNCTION copy_user_state_to_maps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE maps SET is_owner_active = NEW.is_active WHERE owner_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER copy_state_to_maps AFTER UPDATE ON users FOR EACH ROW
    WHEN (OLD.is_active <> NEW.is_active) EXECUTE FUNCTION copy_user_state_to_maps();

CREATE FUNCTION copy_owner_state_to_map() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT is_active INTO NEW.is_owner_active FROM users WHERE id = NEW.owner_id FOR SHARE;
    RETURN NEW;
END
$$;
CREATE TRIGGER copy_owner_state BEFORE INSERT ON maps FOR EACH ROW
    EXECUTE FUNCTION copy_owner_state_to_map();

CREATE FUNCTION copy_map_state_to_places() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_map_ids uuid[] := ARRAY(
        SELECT id FROM new_rows WHERE is_listed EXCEPT SELECT id FROM old_rows WHERE is_listed
    ) || ARRAY(
        SELECT id FROM old_rows WHERE is_listed EXCEPT SELECT id FROM new_rows WHERE is_listed
    );
BEGIN
    -- The guard also ends the recursion between the statement triggers of maps and places.
    IF cardinality(changed_map_ids) > 0 THEN
        UPDATE places SET is_public = maps.is_listed
        FROM maps
        WHERE maps.id = ANY(changed_map_ids) AND places.map_id = maps.id
            AND places.deleted_at IS NULL;
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER copy_state_to_places AFTER UPDATE ON maps
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION copy_map_state_to_places();

CREATE FUNCTION copy_map_state_to_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT owner_id, is_listed AND NEW.deleted_at IS NULL INTO NEW.owner_id, NEW.is_public
    FROM maps WHERE id = NEW.map_id FOR NO KEY UPDATE;
    RETURN NEW;
END
$$;
CREATE TRIGGER copy_map_state BEFORE INSERT OR UPDATE OF map_id, deleted_at ON places
    FOR EACH ROW EXECUTE FUNCTION copy_map_state_to_place();
