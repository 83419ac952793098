//! Runs the seed's photos and videos through the server's media processing.

use std::fs::File;
use std::path::Path;

use anyhow::Context;
use fondmap_media::{Photo, Video};
use fondmap_server::models::media::{MediaKind, MediaVariant};
use fondmap_server::state::AppState;
use futures_util::{StreamExt, TryStreamExt, stream};
use sqlx::PgConnection;
use uuid::Uuid;

use super::files::{SeedMap, SeedMedia};

pub struct Attachment {
    owner_id: Uuid,
    place_id: Uuid,
    sort_order: i32,
    media: SeedMedia,
}

pub fn list_attachments(owner_id: Uuid, map: &SeedMap) -> Vec<Attachment> {
    let attachments = map.places.iter().flat_map(|place| {
        place
            .media
            .iter()
            .zip(0..)
            .map(|(media, sort_order)| Attachment {
                owner_id,
                place_id: place.id,
                sort_order,
                media: media.clone(),
            })
    });
    attachments.collect()
}

pub async fn store_attachments(
    state: &AppState,
    connection: &mut PgConnection,
    attachments: Vec<Attachment>,
) -> anyhow::Result<()> {
    let mut results = stream::iter(attachments)
        .map(|attachment| {
            tokio::task::spawn_blocking(move || (process_media(&attachment.media), attachment))
        })
        .buffered(std::thread::available_parallelism()?.get());
    while let Some((result, attachment)) = results.try_next().await? {
        let (photo, video) = result?;
        let media_id = Uuid::new_v4();
        let kind = if video.is_some() {
            MediaKind::Video
        } else {
            MediaKind::Photo
        };
        sqlx::query(
            "INSERT INTO media
                 (id, place_id, kind, width, height, duration_seconds, placeholder_hash, sort_order)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        )
        .bind(media_id)
        .bind(attachment.place_id)
        .bind(kind)
        .bind(photo.display.width as i32)
        .bind(photo.display.height as i32)
        .bind(video.as_ref().map(|(video, _)| video.duration_seconds))
        .bind(photo.placeholder_hash)
        .bind(attachment.sort_order)
        .execute(&mut *connection)
        .await?;
        let mut objects = vec![
            (MediaVariant::Display, photo.display.bytes),
            (MediaVariant::Thumbnail, photo.thumbnail.bytes),
        ];
        objects.extend(video.map(|(_, bytes)| (MediaVariant::Video, bytes)));
        for (variant, bytes) in objects {
            let key = variant.build_object_key(attachment.owner_id, media_id);
            state.object_store.put_object(&key, bytes.into()).await?;
        }
    }
    Ok(())
}

fn process_media(media: &SeedMedia) -> anyhow::Result<(Photo, Option<(Video, Vec<u8>)>)> {
    match media {
        SeedMedia::Photo { file } => Ok((fondmap_media::process_photo(&open_file(file)?)?, None)),
        SeedMedia::Video { file, poster } => {
            // Sanitising rewrites the file, so it works on a copy.
            let copy = tempfile::NamedTempFile::new()?;
            std::fs::copy(file, &copy)?;
            let video = fondmap_media::sanitize_video(copy.as_file())?;
            let poster = fondmap_media::process_photo(&open_file(poster)?)?;
            Ok((poster, Some((video, std::fs::read(&copy)?))))
        }
    }
}

fn open_file(path: &Path) -> anyhow::Result<File> {
    File::open(path).with_context(|| format!("cannot open {}; run `npm ci`", path.display()))
}
