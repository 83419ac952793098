//! Reads a job's source and finds its places.

use std::time::Duration;

use fondmap_formats::ImportError;
use fondmap_links::{
    Content, Link, Post, ResolveError, Service, SourcePlace, find_link, resolve_link,
};
use fondmap_search::Point;

use crate::db::forward_runs::{self, Extraction, ForwardRun};
use crate::forwards::items::{
    APPROXIMATE_CONFIDENCE, convert_detection, convert_list, convert_source_place, format_title,
    parse_file, shorten_text,
};
use crate::forwards::locate::locate_items;
use crate::geocoding::{LocationTag, detect_places};
use crate::models::forward::{Caption, ForwardSourceType};
use crate::models::forward_result::ForwardResult;
use crate::state::AppState;

/// For all the requests of one link together.
const FETCH_TIMEOUT: Duration = Duration::from_secs(30);

/// `Display` is the text of the job's `error` field.
#[derive(Debug, thiserror::Error)]
pub enum ExtractionError {
    #[error("This post can't be read.")]
    Unreadable,
    #[error("the link leads to a page that is not a place, list, custom map or post")]
    UnsupportedLink,
    #[error(transparent)]
    Import(ImportError),
    /// The run can be repeated.
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl From<sqlx::Error> for ExtractionError {
    fn from(error: sqlx::Error) -> Self {
        Self::Internal(error.into())
    }
}

pub async fn extract_places(
    state: &AppState,
    run: &mut ForwardRun,
) -> Result<Extraction, ExtractionError> {
    let mut extraction = match run.result.take() {
        Some(stored) => {
            forward_runs::mark_extracting(&state.pool, run).await?;
            Extraction {
                source_type: ForwardSourceType::File,
                content_key: None,
                title: run.title.clone(),
                result: stored.0.into(),
            }
        }
        None => {
            let link = run
                .source_url
                .as_deref()
                .and_then(find_link)
                .ok_or(ExtractionError::UnsupportedLink)?
                .link;
            let service = link.get_service();
            let content = read_content(state, run, link).await?;
            forward_runs::mark_extracting(&state.pool, run).await?;
            match content {
                Content::Post(link, post) => {
                    return extract_post(state, link.format_key(), post).await;
                }
                Content::Place(place) => return extract_place(state, run, place, service).await,
                Content::CustomMap { id, file } => parse_custom_map(id, file).await?,
                Content::List(list) => Extraction {
                    source_type: ForwardSourceType::MapList,
                    content_key: None,
                    title: list.title.as_deref().and_then(format_title),
                    result: convert_list(list),
                },
            }
        }
    };
    extraction.result.remove_repeated_items();
    locate_items(state, &mut extraction.result.items).await?;
    Ok(extraction)
}

async fn read_content(
    state: &AppState,
    run: &ForwardRun,
    link: Link,
) -> Result<Content, ExtractionError> {
    if let (Link::Post(post_link), Some(caption)) = (&link, &run.caption) {
        return Ok(Content::Post(
            post_link.clone(),
            Post {
                text: caption.clone(),
                location_tag: None,
            },
        ));
    }
    let is_map_place = ForwardSourceType::from(&link) == ForwardSourceType::MapPlace;
    let resolved = tokio::time::timeout(
        FETCH_TIMEOUT,
        resolve_link(&*state.link_fetcher, link.clone()),
    )
    .await;
    match resolved {
        Ok(Ok(content)) => return Ok(content),
        Ok(Err(ResolveError::UnsupportedTarget)) => return Err(ExtractionError::UnsupportedLink),
        Ok(Err(error)) => tracing::info!(job_id = %run.id, %error, "cannot read link"),
        Err(_) => tracing::info!(job_id = %run.id, "link timed out"),
    }
    // The link or its share text can still name the place.
    match link {
        Link::Place(place) if place.label.is_some() => Ok(Content::Place((&place).into())),
        _ if is_map_place && run.label.is_some() => Ok(Content::Place(SourcePlace::default())),
        _ => Err(ExtractionError::Unreadable),
    }
}

async fn extract_post(
    state: &AppState,
    content_key: String,
    post: Post,
) -> Result<Extraction, ExtractionError> {
    let location_tag = post.location_tag.map(|tag| LocationTag {
        name: tag.name,
        address: tag.address,
        point: tag.position.map(|position| Point {
            lat: position.lat,
            lng: position.lng,
        }),
    });
    let text = shorten_text(&post.text, Caption::MAX_LENGTH);
    let detection = detect_places(&state.pool, &text, location_tag.as_ref()).await?;
    Ok(Extraction {
        source_type: ForwardSourceType::SocialPost,
        content_key: Some(content_key),
        title: format_title(&text),
        result: convert_detection(detection),
    })
}

async fn extract_place(
    state: &AppState,
    run: &ForwardRun,
    mut place: SourcePlace,
    service: Service,
) -> Result<Extraction, ExtractionError> {
    if let (None, Some(label)) = (&place.name, &run.label) {
        place.set_label(label);
    }
    let is_web_search = place.is_web_search;
    let mut items = vec![convert_source_place(place, service)];
    if items[0].name.is_empty() {
        return Err(ExtractionError::Unreadable);
    }
    locate_items(state, &mut items).await?;
    if is_web_search {
        items[0].confidence = items[0].confidence.min(APPROXIMATE_CONFIDENCE);
    }
    Ok(Extraction {
        source_type: ForwardSourceType::MapPlace,
        content_key: None,
        title: format_title(&items[0].name),
        result: ForwardResult {
            items,
            ..ForwardResult::default()
        },
    })
}

async fn parse_custom_map(id: String, bytes: Vec<u8>) -> Result<Extraction, ExtractionError> {
    let file = parse_file(bytes.into())
        .await?
        .map_err(|error| match error {
            ImportError::NoPlaces | ImportError::ShapesOnly { .. } | ImportError::TooManyPlaces => {
                ExtractionError::Import(error)
            }
            // A private map's export is a sign-in page.
            _ => ExtractionError::Unreadable,
        })?;
    Ok(Extraction {
        source_type: ForwardSourceType::CustomMap,
        content_key: Some(format!("custom_map:{id}")),
        title: file.title,
        result: file.result,
    })
}
