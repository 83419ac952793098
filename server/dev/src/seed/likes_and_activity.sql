-- Each creator likes about half of the others' places, at a time since their publication. The
-- hash makes the choice the same in every database.
INSERT INTO likes (place_id, user_id, created_at)
SELECT places.id, users.id, now() - (now() - maps.published_at) * (hash % 997 / 997.0)::float8
FROM places
JOIN maps ON maps.id = places.map_id
JOIN users ON users.is_creator AND users.id <> places.owner_id,
    abs(hashtext(users.email || places.name)::bigint) hash
WHERE hash % 2 = 0;

-- The inbox is ordered by id, so entries are inserted oldest first.
INSERT INTO activities (user_id, actor_id, kind, place_id, comment_id, created_at, is_read)
SELECT *, created_at < now() - interval '2 hours'
FROM (
    SELECT creator_id, follower_id, 'follow'::activity_kind, NULL::uuid, NULL::uuid, created_at
    FROM follows
    UNION ALL
    SELECT owner_id, user_id, 'like', place_id, NULL, likes.created_at
    FROM likes JOIN places ON places.id = place_id
    UNION ALL
    SELECT owner_id, author_id, 'comment', place_id, comments.id, comments.created_at
    FROM comments JOIN places ON places.id = place_id
    UNION ALL
    SELECT parents.author_id, replies.author_id, 'reply', replies.place_id, replies.id,
        replies.created_at
    FROM comments replies JOIN comments parents ON parents.id = replies.parent_id
) events (user_id, actor_id, kind, place_id, comment_id, created_at)
WHERE user_id <> actor_id
ORDER BY created_at;
