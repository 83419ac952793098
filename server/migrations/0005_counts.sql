-- Counts that reads would otherwise aggregate on every request.

-- Public places per Web Mercator tile, for levels 3 to 16. The sums of lat, lng and
-- lat² + lng² give each tile's centroid and standard distance.
CREATE TABLE tile_counts (
    level smallint NOT NULL,
    tile_key bigint NOT NULL,
    category category NOT NULL,
    place_count integer NOT NULL,
    lat_sum float8 NOT NULL,
    lng_sum float8 NOT NULL,
    square_sum float8 NOT NULL,
    PRIMARY KEY (level, tile_key, category)
);

-- delta is 1 for a row version that a statement wrote and -1 for one that it replaced or deleted.
CREATE TYPE place_change AS (
    map_id uuid, is_public boolean, tile_key bigint, category category,
    lat float8, lng float8, delta integer
);

CREATE FUNCTION update_place_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changes place_change[] := '{}';
BEGIN
    IF TG_OP <> 'DELETE' THEN
        changes := ARRAY(
            SELECT (map_id, is_public, tile_key, category, lat, lng, 1)::place_change
            FROM new_rows WHERE deleted_at IS NULL);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        changes := changes || ARRAY(
            SELECT (map_id, is_public, tile_key, category, lat, lng, -1)::place_change
            FROM old_rows WHERE deleted_at IS NULL);
    END IF;

    UPDATE maps SET place_count = place_count + totals.delta
    FROM (SELECT map_id, sum(delta) AS delta FROM unnest(changes) GROUP BY map_id) totals
    WHERE maps.id = totals.map_id AND totals.delta <> 0;

    -- Rows are locked in key order, so that concurrent statements cannot deadlock.
    INSERT INTO tile_counts
    SELECT level, tile_key >> (2 * (16 - level)), category,
        sum(delta), sum(lat * delta), sum(lng * delta), sum((lat * lat + lng * lng) * delta)
    FROM (
        SELECT tile_key, category, lat, lng, sum(delta) AS delta
        FROM unnest(changes) WHERE is_public
        GROUP BY tile_key, category, lat, lng HAVING sum(delta) <> 0
    ) net_changes, generate_series(3, 16) level
    GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
    ON CONFLICT (level, tile_key, category) DO UPDATE SET
        place_count = tile_counts.place_count + excluded.place_count,
        lat_sum = tile_counts.lat_sum + excluded.lat_sum,
        lng_sum = tile_counts.lng_sum + excluded.lng_sum,
        square_sum = tile_counts.square_sum + excluded.square_sum;
    DELETE FROM tile_counts WHERE place_count = 0;
    RETURN NULL;
END
$$;
CREATE INDEX tile_counts_empty_index ON tile_counts (level) WHERE place_count = 0;
CREATE TRIGGER count_inserted AFTER INSERT ON places REFERENCING NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_place_counts();
CREATE TRIGGER count_updated AFTER UPDATE ON places
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_place_counts();
CREATE TRIGGER count_deleted AFTER DELETE ON places REFERENCING OLD TABLE AS old_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_place_counts();

-- Triggers fire in name order, so this one locks countries after copy_state_to_places has locked
-- tile_counts.
CREATE FUNCTION update_country_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    added_codes text[];
    removed_codes text[];
    change record;
BEGIN
    IF TG_OP <> 'DELETE' THEN
        added_codes := ARRAY(SELECT country_code FROM new_rows WHERE is_listed);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        removed_codes := ARRAY(SELECT country_code FROM old_rows WHERE is_listed);
    END IF;
    -- Rows are locked in code order, so that concurrent statements cannot deadlock.
    FOR change IN
        SELECT code, sum(delta) AS delta
        FROM (SELECT unnest(added_codes), 1 UNION ALL SELECT unnest(removed_codes), -1)
            changes (code, delta)
        GROUP BY code HAVING sum(delta) <> 0 ORDER BY code
    LOOP
        UPDATE countries SET listed_map_count = listed_map_count + change.delta
        WHERE code = change.code;
    END LOOP;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_inserted AFTER INSERT ON maps REFERENCING NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_country_counts();
CREATE TRIGGER count_updated AFTER UPDATE ON maps
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_country_counts();
CREATE TRIGGER count_deleted AFTER DELETE ON maps REFERENCING OLD TABLE AS old_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_country_counts();

-- Countries with the number of maps that listed_maps(viewer_id) has in each.
CREATE FUNCTION country_map_counts(viewer_id uuid)
RETURNS TABLE (code text, name text, hebrew_name text, continent continent, map_count bigint)
LANGUAGE sql STABLE AS $$
    SELECT code, name, hebrew_name, continent, listed_map_count - coalesce(blocked.map_count, 0)
    FROM countries
    LEFT JOIN (
        SELECT country_code, count(*) AS map_count FROM maps
        WHERE is_listed AND owner_id = ANY(ARRAY(SELECT * FROM blocked_user_ids(viewer_id)))
        GROUP BY country_code
    ) blocked ON blocked.country_code = countries.code
$$;
