use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::{Point, TsQuery};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

/// How many matches of a condition are read, unless more are asked for.
const MIN_SCAN_LIMIT: i32 = 150;

/// Asks for the `limit` matches of `condition` that are nearest to `center` or most important.
#[derive(Clone)]
pub struct Lookup {
    pub condition: TsQuery,
    pub center: Option<Point>,
    pub limit: i32,
}

/// Answers all lookups in one query, in their order, from the gazetteer, public places and the
/// places of `viewer_id`.
pub async fn match_locations(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    lookups: &[Lookup],
) -> sqlx::Result<Vec<Vec<Entry>>> {
    let mut results = vec![Vec::new(); lookups.len()];
    if lookups.is_empty() {
        return Ok(results);
    }
    let conditions: Vec<&str> = lookups
        .iter()
        .map(|lookup| lookup.condition.as_sql())
        .collect();
    let (lats, lngs): (Vec<Option<f64>>, Vec<Option<f64>>) = lookups
        .iter()
        .map(|lookup| lookup.center.map(|point| (point.lat, point.lng)).unzip())
        .unzip();
    let limits: Vec<i32> = lookups.iter().map(|lookup| lookup.limit).collect();
    let rows = sqlx::query!(
        r#"SELECT lookups.ordinality - 1 AS "lookup_index!", id AS "id!", kind AS "kind!",
               names AS "names!", address, category::text, location[1] AS "lat!",
               location[0] AS "lng!", importance AS "importance!"
           FROM unnest($2::text[], $3::float8[], $4::float8[], $5::int[])
               WITH ORDINALITY lookups (condition, lat, lng, result_limit),
           match_locations(
               $1, condition::tsquery, point(lng, lat), greatest(result_limit, $6), result_limit)"#,
        viewer_id,
        &conditions as &[&str],
        &lats as &[Option<f64>],
        &lngs as &[Option<f64>],
        &limits,
        MIN_SCAN_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    for row in rows {
        results[row.lookup_index as usize].push(Entry {
            id: row.id,
            kind: Kind::parse(&row.kind).unwrap_or(Kind::Feature),
            names: row.names,
            address: row.address,
            category: row.category,
            point: Point {
                lat: row.lat,
                lng: row.lng,
            },
            importance: row.importance,
        });
    }
    Ok(results)
}

/// Inserts entries, or updates those that have changed. `lexemes` holds each entry's `tsvector`.
pub async fn upsert_entries(
    connection: &mut PgConnection,
    entries: &[Entry],
    lexemes: &[String],
) -> sqlx::Result<()> {
    let rows = entries.iter().zip(lexemes).map(|(entry, terms)| {
        serde_json::json!({
            "id": entry.id,
            "kind": entry.kind.as_str(),
            "names": entry.names,
            "address": entry.address,
            "category": entry.category,
            "location": format!("({},{})", entry.point.lng, entry.point.lat),
            "importance": entry.importance,
            "terms": terms,
        })
    });
    sqlx::query!(
        "INSERT INTO gazetteer_entries AS stored
         SELECT DISTINCT ON (id) * FROM jsonb_populate_recordset(NULL::gazetteer_entries, $1)
         ON CONFLICT (id) DO UPDATE SET
             (kind, names, address, category, location, importance, terms) = (
                 excluded.kind, excluded.names, excluded.address, excluded.category,
                 excluded.location, excluded.importance, excluded.terms)
         WHERE stored::text <> excluded::text",
        serde_json::Value::from_iter(rows),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Starts a list of imported ids that lasts as long as `connection`.
pub async fn create_import_list(connection: &mut PgConnection) -> sqlx::Result<()> {
    let sql = r#"CREATE TEMPORARY TABLE imported_ids (id text COLLATE "C")"#;
    sqlx::query(sql).execute(connection).await?;
    Ok(())
}

pub async fn extend_import_list(
    connection: &mut PgConnection,
    entries: &[Entry],
) -> sqlx::Result<()> {
    let ids: Vec<&str> = entries.iter().map(|entry| entry.id.as_str()).collect();
    sqlx::query("INSERT INTO imported_ids SELECT unnest($1::text[])")
        .bind(ids)
        .execute(connection)
        .await?;
    Ok(())
}

/// Deletes the entries that are not in the import list, and returns their number.
pub async fn delete_unlisted_entries(connection: &mut PgConnection) -> sqlx::Result<u64> {
    let sql = "DELETE FROM gazetteer_entries entries
               WHERE NOT EXISTS (SELECT FROM imported_ids WHERE imported_ids.id = entries.id)";
    Ok(sqlx::query(sql).execute(connection).await?.rows_affected())
}

/// Moves pending insertions into the GIN index, so that searches no longer scan them.
pub async fn finish_import(connection: &mut PgConnection) -> sqlx::Result<()> {
    let sql =
        "SELECT gin_clean_pending_list('gazetteer_entries_terms_index'); ANALYZE gazetteer_entries";
    sqlx::raw_sql(sql).execute(connection).await?;
    Ok(())
}
