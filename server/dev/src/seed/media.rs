//! Stores the seed's photos, videos and avatars through the server's upload code.

use std::path::Path;

use anyhow::Context;
use fondmap_server::db::media::MediaRow;
use fondmap_server::db::media_writes::{self, MediaTarget};
use fondmap_server::state::AppState;
use fondmap_server::{db, uploads};
use futures_util::{StreamExt, TryStreamExt, stream};
use sqlx::PgConnection;
use tempfile::NamedTempFile;
use uuid::Uuid;

use super::files::{SeedMap, SeedMedia};

const CONCURRENT_UPLOAD_COUNT: usize = 4;

pub async fn store_map_media(
    state: &AppState,
    connection: &mut PgConnection,
    owner_id: Uuid,
    map: &SeedMap,
) -> anyhow::Result<()> {
    let attachments = map
        .places
        .iter()
        .flat_map(|place| place.media.iter().map(|media| (place.id, media)));
    let uploads: Vec<_> = stream::iter(attachments)
        .map(|(place_id, media)| {
            let target = MediaTarget {
                owner_id,
                place_id,
                media_id: Uuid::new_v4(),
            };
            store_objects(state, target, media)
        })
        .buffered(CONCURRENT_UPLOAD_COUNT)
        .try_collect()
        .await?;
    for (target, row) in uploads {
        media_writes::insert_media(connection, target, &row).await?;
    }
    Ok(())
}

pub async fn store_avatar(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    path: &Path,
) -> anyhow::Result<()> {
    let avatar_id = uploads::store_avatar_object(state, user_id, copy_file(path)?).await?;
    db::avatars::replace_avatar(connection, user_id, Some(avatar_id)).await?;
    Ok(())
}

async fn store_objects(
    state: &AppState,
    target: MediaTarget,
    media: &SeedMedia,
) -> anyhow::Result<(MediaTarget, MediaRow)> {
    let poster = media.poster.as_deref().map(copy_file).transpose()?;
    let row = uploads::store_media_objects(state, target, copy_file(&media.file)?, poster)
        .await
        .with_context(|| format!("cannot store {}", media.file.display()))?;
    Ok((target, row))
}

/// The upload code rewrites and deletes the file that it is given.
fn copy_file(path: &Path) -> anyhow::Result<NamedTempFile> {
    let copy = NamedTempFile::new()?;
    std::fs::copy(path, &copy).with_context(|| format!("cannot read {}", path.display()))?;
    Ok(copy)
}
