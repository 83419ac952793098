-- $1 viewer id, $2 longitude, $3 latitude, $4 radius in meters, $5 category or NULL,
-- $6 and $7 the distance and id to continue after, $8 row limit, $9 whether to require media.
--
-- The index orders by planar distance in degrees, which is not the true order. Any $8 matching
-- places still bound the distance of the true nearest $8, so a box search of that size finds them.
WITH planar_nearest AS (
    SELECT distance_meters(location, point($2, $3)) AS distance
    FROM listed_places($1)
    WHERE location <@ (SELECT bounds FROM bounding_boxes(point($2, $3), $4) bounds LIMIT 1)
        AND ($5::category IS NULL OR category = $5)
        AND (NOT $9::boolean OR feed_time IS NOT NULL)
        AND ($6::float8 < 0 OR distance_meters(location, point($2, $3)) > $6)
    ORDER BY location <-> point($2, $3)
    LIMIT $8::bigint
), search_radius AS (
    SELECT CASE WHEN count(*) = $8 THEN least(max(distance), $4) ELSE $4 END AS meters
    FROM planar_nearest
)
SELECT candidates.id AS "id!", candidates.distance AS "distance!"
FROM search_radius
CROSS JOIN bounding_boxes(point($2, $3), search_radius.meters) bounds
CROSS JOIN LATERAL (
    SELECT id, distance_meters(location, point($2, $3)) AS distance
    FROM listed_places($1)
    WHERE location <@ bounds AND ($5 IS NULL OR category = $5)
        AND (NOT $9 OR feed_time IS NOT NULL)
    -- OFFSET 0 keeps the subquery from being flattened, so each distance is computed once.
    OFFSET 0
) candidates
WHERE candidates.distance <= $4 AND (candidates.distance, candidates.id) > ($6, $7::uuid)
ORDER BY candidates.distance, candidates.id
LIMIT $8
