//! Creates forward jobs.

use actix_web::http::StatusCode;
use bytes::Bytes;
use fondmap_formats::ImportError;
use fondmap_links::{Link, SharedLink, find_link};
use uuid::Uuid;

use crate::db::attempt_limits::begin_edit;
use crate::db::credits;
use crate::db::forwards::{self, NewForward};
use crate::error::{ApiError, ApiResult};
use crate::forwards::items::{format_title, parse_file};
use crate::jobs::Job;
use crate::jobs::queue::enqueue_job;
use crate::models::forward::{ForwardInput, ForwardJob, ForwardSourceType};
use crate::models::text::MAX_URL_LENGTH;
use crate::state::AppState;

/// Per user. Map links are free, so this is what bounds one user's share of the workers.
const MAX_UNFINISHED_JOB_COUNT: i64 = 25;
/// Per user. It bounds the storage that free lists and files take.
const KEPT_JOB_COUNT: i64 = 200;

pub async fn submit_link(
    state: &AppState,
    user_id: Uuid,
    input: &ForwardInput,
) -> ApiResult<ForwardJob> {
    let shared = find_link(input.url.as_str()).ok_or_else(|| {
        ApiError::unprocessable(
            "unsupported_link",
            "url must contain a link to a place, list, custom map or post of a supported service",
        )
        .with_field("url")
    })?;
    let caption = input
        .caption
        .as_ref()
        .and_then(|caption| caption.as_non_empty_str());
    submit_forward(state, describe_link(user_id, shared, caption)?).await
}

/// A My Maps export that holds only a link to its map is imported as that custom map.
pub async fn submit_file(
    state: &AppState,
    user_id: Uuid,
    file_name: Option<&str>,
    bytes: Bytes,
) -> ApiResult<ForwardJob> {
    let parsed = parse_file(bytes).await?;
    if let Err(ImportError::NetworkLinkOnly { url }) = &parsed
        && let Some(
            shared @ SharedLink {
                link: Link::CustomMap { .. },
                ..
            },
        ) = find_link(url)
    {
        return submit_forward(state, describe_link(user_id, shared, None)?).await;
    }
    let file = parsed.map_err(|error| {
        ApiError::unprocessable(error.code(), error.to_string()).with_field("file")
    })?;
    let file_stem = file_name.map(|name| name.rsplit_once('.').map_or(name, |(stem, _)| stem));
    let forward = NewForward {
        id: Uuid::now_v7(),
        user_id,
        source_type: ForwardSourceType::File,
        source_url: None,
        service: None,
        label: None,
        caption: None,
        link_key: None,
        title: file.title.or_else(|| format_title(file_stem?)),
        result: Some(file.result),
    };
    submit_forward(state, forward).await
}

fn describe_link(
    user_id: Uuid,
    shared: SharedLink,
    caption: Option<&str>,
) -> ApiResult<NewForward> {
    let url_length = shared.url.as_str().len();
    if url_length > MAX_URL_LENGTH {
        let message =
            format!("the link must be at most {MAX_URL_LENGTH} characters, got {url_length}");
        return Err(ApiError::unprocessable("link_too_long", message).with_field("url"));
    }
    let (link_key, caption, label) = match &shared.link {
        Link::Post(post) => (Some(post.format_key()), caption, None),
        _ => (None, None, shared.label),
    };
    Ok(NewForward {
        id: Uuid::now_v7(),
        user_id,
        source_type: (&shared.link).into(),
        source_url: Some(shared.url.into()),
        service: Some(shared.link.get_service().as_str()),
        title: caption.or(label.as_deref()).and_then(format_title),
        label,
        caption: caption.map(str::to_owned),
        link_key,
        result: None,
    })
}

/// The job, its credit and its queue entry are created in one transaction.
async fn submit_forward(state: &AppState, forward: NewForward) -> ApiResult<ForwardJob> {
    let (id, user_id) = (forward.id, forward.user_id);
    let mut transaction = begin_edit(state, user_id).await?;
    credits::lock_ledger(&mut transaction, user_id).await?;
    if let Some(existing_id) = forwards::find_reusable_forward(&mut transaction, &forward).await? {
        return forwards::load_forward(&mut transaction, user_id, existing_id).await;
    }
    if forwards::count_unfinished_forwards(&mut transaction, user_id).await?
        >= MAX_UNFINISHED_JOB_COUNT
    {
        let message = format!("at most {MAX_UNFINISHED_JOB_COUNT} forwards can be in progress");
        return Err(
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, "too_many_forwards", message)
                .with_retry_after(5),
        );
    }
    if forward.source_type == ForwardSourceType::SocialPost {
        credits::reserve_credit(&mut transaction, user_id, id).await?;
    }
    forwards::insert_forward(&mut transaction, forward).await?;
    forwards::delete_old_forwards(&mut transaction, user_id, KEPT_JOB_COUNT).await?;
    enqueue_job(&mut transaction, Job::RunForward { id }).await?;
    let job = forwards::load_forward(&mut transaction, user_id, id).await?;
    transaction.commit().await?;
    Ok(job)
}
