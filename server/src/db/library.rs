//! Writes to a library. Any number of operations takes the same number of queries.

use std::collections::{HashMap, HashSet};

use chrono::Utc;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::events::{LiveEvent, publish_event};
use crate::models::library::{
    LibraryCollection, LibraryOperation, LibraryOperationKind, LibraryOperationResult,
    LibraryOperationStatus,
};
use crate::models::library_merge::{
    Entry, EntryKey, MergeInput, filter_share_token, get_entry_key, merge_operations,
};

/// Call it in a transaction: the library stays locked until the commit.
pub async fn apply_operations(
    connection: &mut PgConnection,
    user_id: Uuid,
    operations: &[LibraryOperation],
) -> sqlx::Result<Vec<LibraryOperationResult>> {
    let revision = sqlx::query_scalar!(
        "WITH library AS (
             INSERT INTO libraries VALUES ($1, extract(epoch FROM clock_timestamp()) * 1000000)
             ON CONFLICT (user_id) DO UPDATE
                 SET revision = greatest(libraries.revision + 1, excluded.revision)
             RETURNING user_id, revision
         )
         INSERT INTO library_revisions SELECT * FROM library RETURNING revision",
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let input = MergeInput {
        entries: load_entries(connection, user_id, operations).await?,
        known_results: load_results(connection, user_id, operations).await?,
        authorized_ids: find_authorized_ids(connection, user_id, operations).await?,
        now: Utc::now(),
    };
    let output = merge_operations(operations, input);
    insert_results(connection, user_id, &output.new_results).await?;
    if !output.changed_entries.is_empty() {
        upsert_entries(connection, user_id, revision, &output.changed_entries).await?;
        publish_event(connection, user_id, LiveEvent::LibraryChanged).await?;
    }
    Ok(output.results)
}

/// Adds existing places to the user's saved places. Call it in a transaction.
pub async fn save_places(
    connection: &mut PgConnection,
    user_id: Uuid,
    place_ids: &[Uuid],
) -> sqlx::Result<()> {
    let occurred_at = Utc::now();
    let to_operation = |place_id: &Uuid| LibraryOperation {
        id: Uuid::now_v7(),
        kind: LibraryOperationKind::SavePlace,
        target_id: *place_id,
        occurred_at,
        base_version: None,
        base_operation_id: None,
        share_token: None,
    };
    let operations: Vec<_> = place_ids.iter().map(to_operation).collect();
    apply_operations(connection, user_id, &operations)
        .await
        .map(drop)
}

async fn load_entries(
    connection: &mut PgConnection,
    user_id: Uuid,
    operations: &[LibraryOperation],
) -> sqlx::Result<HashMap<EntryKey, Entry>> {
    let (collections, target_ids): (Vec<_>, Vec<_>) = operations.iter().map(get_entry_key).unzip();
    let rows = sqlx::query!(
        r#"SELECT collection AS "collection!: LibraryCollection", target_id AS "target_id!",
               is_present, version, saved_at, share_token
           FROM unnest($2::library_collection[], $3::uuid[]) requested (collection, target_id)
           JOIN library_entries USING (collection, target_id)
           WHERE user_id = $1"#,
        user_id,
        collections as Vec<LibraryCollection>,
        &target_ids,
    )
    .fetch_all(connection)
    .await?;
    let entries = rows.into_iter().map(|row| {
        let entry = Entry {
            is_present: row.is_present,
            version: row.version,
            saved_at: row.saved_at,
            share_token: row.share_token,
        };
        ((row.collection, row.target_id), entry)
    });
    Ok(entries.collect())
}

async fn load_results(
    connection: &mut PgConnection,
    user_id: Uuid,
    operations: &[LibraryOperation],
) -> sqlx::Result<HashMap<Uuid, LibraryOperationResult>> {
    let operation_ids: Vec<Uuid> = operations
        .iter()
        .flat_map(|operation| [Some(operation.id), operation.base_operation_id])
        .flatten()
        .collect();
    let rows = sqlx::query!(
        r#"SELECT id, status AS "status: LibraryOperationStatus", version
           FROM library_operations WHERE user_id = $1 AND id = ANY($2)"#,
        user_id,
        &operation_ids,
    )
    .fetch_all(connection)
    .await?;
    let results = rows
        .iter()
        .map(|row| LibraryOperationResult::new(row.id, row.status, row.version));
    Ok(results.map(|result| (result.id, result)).collect())
}

async fn find_authorized_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    operations: &[LibraryOperation],
) -> sqlx::Result<HashSet<Uuid>> {
    // Of several operations with one id only the first is applied, so only it may be authorised.
    let mut seen_ids = HashSet::new();
    let (ids, target_ids, are_maps, tokens): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = operations
        .iter()
        .filter(|operation| seen_ids.insert(operation.id) && operation.kind.is_add())
        .map(|add| {
            let is_map = add.kind == LibraryOperationKind::SaveMap;
            (
                add.id,
                add.target_id,
                is_map,
                filter_share_token(&add.share_token),
            )
        })
        .collect();
    let authorized_ids = sqlx::query_scalar!(
        r#"SELECT adds.id AS "id!"
           FROM unnest($2::uuid[], $3::uuid[], $4::boolean[], $5::text[])
               adds (id, target_id, is_map, token)
           WHERE CASE WHEN is_map
               THEN EXISTS (
                   SELECT FROM visible_maps($1, token) WHERE id = target_id AND NOT is_hidden)
               ELSE EXISTS (SELECT FROM visible_places($1, token) WHERE id = target_id) END"#,
        user_id,
        &ids,
        &target_ids,
        &are_maps,
        tokens as Vec<Option<String>>,
    )
    .fetch_all(connection)
    .await?;
    Ok(authorized_ids.into_iter().collect())
}

async fn insert_results(
    connection: &mut PgConnection,
    user_id: Uuid,
    results: &[LibraryOperationResult],
) -> sqlx::Result<()> {
    let (ids, statuses, versions): (Vec<_>, Vec<_>, Vec<_>) = results
        .iter()
        .map(|result| (result.id, result.status, result.version))
        .collect();
    sqlx::query!(
        "INSERT INTO library_operations (user_id, id, status, version)
         SELECT $1, * FROM unnest($2::uuid[], $3::operation_status[], $4::integer[])",
        user_id,
        &ids,
        statuses as Vec<LibraryOperationStatus>,
        versions as Vec<Option<i32>>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn upsert_entries(
    connection: &mut PgConnection,
    user_id: Uuid,
    revision: i64,
    entries: &HashMap<EntryKey, Entry>,
) -> sqlx::Result<()> {
    let (collections, target_ids): (Vec<_>, Vec<_>) = entries.keys().copied().unzip();
    let (are_present, versions, saved_times, tokens): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = entries
        .values()
        .map(|entry| {
            (
                entry.is_present,
                entry.version,
                entry.saved_at,
                entry.share_token.clone(),
            )
        })
        .collect();
    // The snapshot columns are written once, when the user was authorised to see the place.
    sqlx::query!(
        "INSERT INTO library_entries (user_id, revision, collection, target_id, is_present, version,
             saved_at, share_token, map_id, name, lat, lng, category, country_code)
         SELECT $1, $2, changes.*, coalesce(places.map_id, changes.target_id), places.name,
             places.lat, places.lng, places.category, places.country_code
         FROM unnest($3::library_collection[], $4::uuid[], $5::boolean[], $6::integer[],
             $7::timestamptz[], $8::text[]) changes (collection, target_id)
         LEFT JOIN places ON places.id = changes.target_id AND changes.collection <> 'saved_maps'
         ON CONFLICT (user_id, collection, target_id) DO UPDATE SET
             revision = excluded.revision, is_present = excluded.is_present,
             version = excluded.version, saved_at = excluded.saved_at,
             share_token = excluded.share_token",
        user_id,
        revision,
        collections as Vec<LibraryCollection>,
        &target_ids,
        &are_present,
        &versions,
        &saved_times,
        tokens as Vec<Option<String>>,
    )
    .execute(connection)
    .await?;
    Ok(())
}
