//! Streams a stored object to the client, with Range and conditional requests.

use actix_web::body::SizedStream;
use actix_web::http::{StatusCode, header};
use actix_web::{HttpRequest, HttpResponse};
use tokio_util::io::ReaderStream;

use crate::clients::object_store::ObjectStore;
use crate::error::ApiResult;

/// Caches revalidate this often, which bounds how long a revoked file stays readable.
const MAX_AGE_SECONDS: u32 = 300;
const CHUNK_BYTES: usize = 64 * 1024;
/// An object never changes under its key, so one entity tag serves every URL.
const ENTITY_TAG: &str = "\"1\"";

pub struct ServedObject {
    pub key: String,
    pub content_type: &'static str,
    /// Whether shared caches may store the reply.
    pub is_public: bool,
}

/// The caller has already authorised the request.
pub async fn stream_object(
    store: &ObjectStore,
    request: &HttpRequest,
    object: ServedObject,
) -> ApiResult<HttpResponse> {
    let get_header = |name| {
        request
            .headers()
            .get(name)
            .and_then(|value| value.to_str().ok())
    };
    let scope = if object.is_public {
        "public"
    } else {
        "private"
    };
    let mut response = HttpResponse::Ok();
    response
        .insert_header((
            header::CACHE_CONTROL,
            format!("{scope}, max-age={MAX_AGE_SECONDS}"),
        ))
        .insert_header((header::ETAG, ENTITY_TAG))
        .insert_header((header::ACCEPT_RANGES, "bytes"));
    if get_header(header::IF_NONE_MATCH) == Some(ENTITY_TAG) {
        return Ok(response.status(StatusCode::NOT_MODIFIED).finish());
    }

    // S3 serves one byte range. HTTP lets a server ignore any other Range header.
    let range = get_header(header::RANGE).filter(
        |value| matches!(value.parse(), Ok(header::Range::Bytes(ranges)) if ranges.len() == 1),
    );
    let download = store.get_object(&object.key, range).await?;
    if let Some(content_range) = download.content_range {
        response
            .status(StatusCode::PARTIAL_CONTENT)
            .insert_header((header::CONTENT_RANGE, content_range));
    }
    let chunks = ReaderStream::with_capacity(download.body.into_async_read(), CHUNK_BYTES);
    Ok(response
        .content_type(object.content_type)
        .body(SizedStream::new(download.length, chunks)))
}
