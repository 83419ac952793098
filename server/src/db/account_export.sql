-- The rows of user $1 outside their account and maps. A table that holds user data adds a section.
WITH records (section, record) AS (
    SELECT 'savedMaps', json_build_object('mapId', target_id, 'title', maps.title, 'savedAt', saved_at)
    FROM library_entries entries
    LEFT JOIN LATERAL visible_maps($1, entries.share_token) maps ON maps.id = target_id
    WHERE user_id = $1 AND is_present AND collection = 'saved_maps'
    UNION ALL
    SELECT CASE collection WHEN 'visits' THEN 'visits' ELSE 'savedPlaces' END,
        json_build_object('placeId', target_id, 'name', entries.name, 'lat', entries.lat,
            'lng', entries.lng, 'countryCode', entries.country_code, 'address', own_places.address,
            'note', own_places.note,
            CASE collection WHEN 'visits' THEN 'visitedAt' ELSE 'savedAt' END, saved_at)
    FROM library_entries entries
    LEFT JOIN places own_places ON own_places.id = target_id AND own_places.owner_id = $1
    WHERE user_id = $1 AND is_present AND collection <> 'saved_maps'
    UNION ALL
    SELECT 'forwards', json_build_object('sourceUrl', source_url, 'title', title, 'label', label,
        'caption', caption, 'status', status, 'places', result -> 'items', 'createdAt', created_at)
    FROM forward_jobs WHERE user_id = $1
    UNION ALL
    SELECT 'creditCharges', json_build_object('freeDay', free_day, 'packId', pack_id,
        'createdAt', created_at, 'returnedAt', returned_at)
    FROM credit_charges WHERE user_id = $1
    UNION ALL
    SELECT 'sessions', json_build_object('createdAt', created_at, 'expiresAt', expires_at)
    FROM sessions WHERE user_id = $1
    UNION ALL
    SELECT 'followedUsers', json_build_object('userId', creator_id, 'createdAt', created_at)
    FROM follows WHERE follower_id = $1
    UNION ALL
    SELECT 'likes', json_build_object('placeId', place_id, 'createdAt', created_at)
    FROM likes WHERE user_id = $1
    UNION ALL
    SELECT 'comments', json_build_object('placeId', place_id, 'text', text, 'createdAt', created_at)
    FROM comments WHERE author_id = $1
    UNION ALL
    SELECT 'reports', json_build_object('targetKind', target_kind, 'targetId', target_id,
        'reason', reason, 'details', details, 'createdAt', created_at)
    FROM reports WHERE reporter_id = $1
    UNION ALL
    SELECT 'assistantQueries', json_build_object('text', text, 'createdAt', created_at)
    FROM assistant_queries WHERE user_id = $1
    UNION ALL
    SELECT 'blockedUsers', json_build_object('userId', blocked_id, 'createdAt', created_at)
    FROM blocks WHERE blocker_id = $1
    UNION ALL
    SELECT 'purchases', json_build_object('store', store, 'productId', product_id,
        'credits', credits, 'status', status, 'createdAt', created_at)
    FROM purchases WHERE user_id = $1
)
SELECT coalesce(json_object_agg(section, items), '{}') AS "records!"
FROM (SELECT section, json_agg(record) AS items FROM records GROUP BY section) sections
