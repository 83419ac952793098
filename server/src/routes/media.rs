use actix_web::{HttpRequest, HttpResponse, get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::auth::ShareTokenQuery;
use crate::http::input::ValidQuery;
use crate::http::object_response::{ServedObject, stream_object};
use crate::models::media::MediaVariant;
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_media_file);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct GrantQuery {
    /// Part of the URLs that an owner receives for non-public media.
    grant: Option<String>,
}

/// Returns a file of a media item. Clients use the URLs in `Media` and do not build them.
#[utoipa::path(
    params(ShareTokenQuery, GrantQuery),
    responses(
        (status = 200, description = "The file", content(("image/jpeg"), ("video/mp4"))),
        (status = 206, description = "The requested range", content(("image/jpeg"), ("video/mp4"))),
        (status = 304, description = "The cached copy is current"),
    )
)]
#[get("/media/{id}/{variant}")]
async fn get_media_file(
    state: web::Data<AppState>,
    request: HttpRequest,
    mut viewer: Viewer,
    path: web::Path<(Uuid, MediaVariant)>,
    ValidQuery(query): ValidQuery<GrantQuery>,
) -> ApiResult<HttpResponse> {
    let (media_id, variant) = path.into_inner();
    let session_id = query
        .grant
        .and_then(|grant| state.signer.verify_media_grant(&grant, media_id));
    if let Some(session_id) = session_id {
        viewer.user = db::sessions::find_session_user(&state.pool, session_id).await?;
    }
    let access = db::media::find_visible_media(&state.pool, &viewer, media_id)
        .await?
        .ok_or_else(|| ApiError::not_found("media"))?;
    let object = ServedObject {
        key: variant.build_object_key(access.owner_id, media_id),
        content_type: variant.content_type(),
        is_public: access.is_public,
    };
    stream_object(&state.object_store, &request, object).await
}
