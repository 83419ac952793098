-- The candidates for one page of the worldwide Feed.
-- $1 viewer id, $2 and $3 the frontier, $4 to $6 the creators with a backlog and the key at which
-- each resumes, $7 the number of other creators to find, $8 the number of places a creator.
WITH RECURSIVE newest_by_creator AS (
    SELECT NULL::uuid AS owner_id, coalesce($2::timestamptz, 'infinity') AS feed_time,
        $3::uuid AS id, $4::uuid[] AS found_owner_ids, 0 AS depth
    UNION ALL
    SELECT next.owner_id, next.feed_time, next.id, found_owner_ids || next.owner_id, depth + 1
    FROM newest_by_creator previous
    CROSS JOIN LATERAL (
        SELECT owner_id, feed_time, id FROM listed_places($1)
        WHERE feed_time IS NOT NULL AND (feed_time, id) < (previous.feed_time, previous.id)
            AND owner_id <> ALL(previous.found_owner_ids)
        ORDER BY feed_time DESC, id DESC LIMIT 1
    ) next
    WHERE depth < $7
)
SELECT candidates.id AS "id!", candidates.owner_id AS "owner_id!",
    candidates.feed_time AS "feed_time!"
FROM (
    SELECT owner_id, feed_time, id FROM newest_by_creator WHERE depth > 0
    UNION ALL
    SELECT * FROM unnest($4::uuid[], $5::timestamptz[], $6::uuid[])
) first_unread
CROSS JOIN LATERAL (
    SELECT id, owner_id, feed_time FROM listed_places($1)
    WHERE owner_id = first_unread.owner_id AND feed_time IS NOT NULL
        AND (feed_time, id) <= (first_unread.feed_time, first_unread.id)
    ORDER BY feed_time DESC, id DESC LIMIT $8
) candidates
