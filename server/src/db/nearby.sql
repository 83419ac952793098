-- $1 viewer id, $2 longitude, $3 latitude, $4 radius in meters, $5 category or NULL,
-- $6 and $7 the distance and id to continue after, $8 row limit, $9 whether to require media.
--
-- The index orders by planar distance in degrees, which is not the true order. A degree is at most
-- 111,196 m, so the $8th place in that order still bounds the distance of the true nearest $8, and
-- a box search of that size finds them.
WITH search_radius AS MATERIALIZED (
    SELECT least($4::float8, 111196 * (
        SELECT location <-> point($2, $3) AS degrees
        FROM listed_places($1)
        WHERE location <@ (SELECT bounds FROM bounding_boxes(point($2, $3), $4) bounds LIMIT 1)
            AND ($5::category IS NULL OR category = $5)
            AND (NOT $9::boolean OR feed_time IS NOT NULL)
            AND ($6::float8 < 0 OR distance_meters(location, point($2, $3)) > $6)
        ORDER BY degrees OFFSET $8::bigint - 1 LIMIT 1
    )) AS meters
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
