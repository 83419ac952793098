-- The Feed shows public places that have media, ordered by feed_time.

CREATE INDEX places_feed_index ON places (feed_time, id) INCLUDE (owner_id)
    WHERE is_public AND feed_time IS NOT NULL;
CREATE INDEX places_feed_by_owner_index ON places (owner_id, feed_time, id)
    WHERE is_public AND feed_time IS NOT NULL;

CREATE FUNCTION compute_feed_time(place places) RETURNS timestamptz LANGUAGE sql STABLE AS $$
    SELECT greatest(published_at, place.created_at) FROM maps
    WHERE id = place.map_id AND place.is_public
        AND EXISTS (SELECT FROM media WHERE place_id = place.id)
$$;

CREATE FUNCTION set_feed_time() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.feed_time := compute_feed_time(NEW);
    RETURN NEW;
END
$$;
-- Triggers fire in name order, so this one sees the is_public that copy_map_state has set.
CREATE TRIGGER set_feed_time BEFORE UPDATE ON places FOR EACH ROW
    WHEN (OLD.is_public <> NEW.is_public) EXECUTE FUNCTION set_feed_time();

CREATE FUNCTION update_feed_times() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    place_ids uuid[] := ARRAY(SELECT DISTINCT place_id FROM changed_rows);
BEGIN
    UPDATE places SET feed_time = compute_feed_time(places)
    WHERE id = ANY(place_ids) AND is_public
        AND feed_time IS DISTINCT FROM compute_feed_time(places);
    RETURN NULL;
END
$$;
CREATE TRIGGER update_feed_after_insert AFTER INSERT ON media REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_feed_times();
CREATE TRIGGER update_feed_after_delete AFTER DELETE ON media REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_feed_times();
