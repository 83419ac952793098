-- Each creator saves some of the others' maps and places and has visited some, so that every
-- creator has statistics. The hash makes the choice the same in every database.
INSERT INTO libraries (user_id, revision) SELECT id, 1 FROM users WHERE is_creator;
INSERT INTO library_revisions (user_id, revision) SELECT user_id, revision FROM libraries;

INSERT INTO library_entries
    (user_id, collection, target_id, is_present, version, revision, saved_at, map_id)
SELECT users.id, 'saved_maps', maps.id, true, 1, 1, maps.published_at, maps.id
FROM maps
JOIN users ON users.is_creator AND users.id <> maps.owner_id
WHERE hashtext(users.email || maps.title) % 3 = 0;

INSERT INTO library_entries (user_id, collection, target_id, is_present, version, revision,
    saved_at, map_id, name, lat, lng, category, country_code)
SELECT users.id, collection, places.id, true, 1, 1, maps.published_at, maps.id,
    places.name, places.lat, places.lng, places.category, places.country_code
FROM places
JOIN maps ON maps.id = places.map_id
JOIN users ON users.is_creator AND users.id <> places.owner_id
CROSS JOIN unnest('{saved_places,visits}'::library_collection[]) collection
WHERE hashtext(users.email || places.name || collection) % 8 = 0;
