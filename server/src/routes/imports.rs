use std::time::Duration;

use actix_multipart::Multipart;
use actix_web::http::StatusCode;
use actix_web::{post, web};
use bytes::Bytes;
use fondmap_formats::MAX_FILE_BYTES;
use futures_util::TryStreamExt;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::forwards::submit;
use crate::http::upload_form::describe_multipart_error;
use crate::models::forward::ForwardJob;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;
use crate::uploads;

const UPLOAD_TIMEOUT: Duration = Duration::from_secs(180);

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_import);
}

#[derive(ToSchema)]
struct ImportForm {
    /// KML, KMZ, GPX, GeoJSON or CSV of up to 20 MB. The format is detected from the content.
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
    #[schema(ignore)]
    file_name: Option<String>,
}

/// Starts a free job from a file of places. Read it with `GET /forwards/{id}`.
#[utoipa::path(
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "The job", body = ForwardJob),
        (status = 413, description = "`file_too_large`", body = ApiError),
        (status = 422, description = "`code` and `message` name what is wrong with the file", body = ApiError),
    )
)]
#[post("/imports")]
async fn create_import(
    state: web::Data<AppState>,
    user: CurrentUser,
    multipart: Multipart,
) -> ApiResult<web::Json<ForwardJob>> {
    let _permit = uploads::admit_upload(&state, user).await?;
    let form = tokio::time::timeout(UPLOAD_TIMEOUT, receive_form(multipart))
        .await
        .map_err(|_| {
            let message = format!(
                "the upload must finish within {} seconds",
                UPLOAD_TIMEOUT.as_secs()
            );
            ApiError::new(StatusCode::REQUEST_TIMEOUT, "timeout", message)
        })??;
    submit::submit_file(&state, user.id, form.file_name.as_deref(), form.file)
        .await
        .map(web::Json)
}

async fn receive_form(mut multipart: Multipart) -> ApiResult<ImportForm> {
    let field = multipart
        .try_next()
        .await
        .map_err(describe_multipart_error)?;
    let mut field = field
        .filter(|field| field.name() == Some("file"))
        .ok_or_else(|| ApiError::invalid_field("file", "is required as the first form field"))?;
    let file_name = field
        .content_disposition()
        .and_then(|header| header.get_filename())
        .map(str::to_owned);
    let file = field.bytes(MAX_FILE_BYTES).await.map_err(|_| {
        let message = format!("file must be at most {MAX_FILE_BYTES} bytes");
        ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "file_too_large", message).with_field("file")
    })?;
    Ok(ImportForm {
        file: file.map_err(describe_multipart_error)?,
        file_name,
    })
}
