//! The private S3 bucket that holds media. Every key starts with `users/{user id}/`.

use std::time::Duration;

use actix_web::http::StatusCode;
use aws_sdk_s3::config::retry::RetryConfig;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::error::DisplayErrorContext;
pub use aws_sdk_s3::primitives::ByteStream;

use crate::config::S3Config;
use crate::error::{ApiError, ApiResult};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(2);
/// The longest wait for the headers of a reply. An upload also gets time for its size.
const REPLY_TIMEOUT: Duration = Duration::from_secs(10);
const MIN_UPLOAD_BYTES_PER_SECOND: u64 = 2_000_000;

#[derive(Clone)]
pub struct ObjectStore {
    client: aws_sdk_s3::Client,
    bucket: String,
}

pub struct Download {
    pub body: ByteStream,
    pub length: u64,
    /// Set when `body` is a part of the object.
    pub content_range: Option<String>,
}

impl ObjectStore {
    pub fn new(config: &S3Config) -> Self {
        let credentials = Credentials::new(
            &config.access_key_id,
            &config.secret_access_key,
            None,
            None,
            "config",
        );
        let client_config = aws_sdk_s3::Config::builder()
            .endpoint_url(config.endpoint.as_str())
            .region(Region::new(config.region.clone()))
            .credentials_provider(credentials)
            .force_path_style(true)
            // Several S3-compatible stores reject the checksums that the SDK sends by default.
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .retry_config(RetryConfig::standard().with_max_attempts(2))
            .timeout_config(build_timeouts(REPLY_TIMEOUT))
            .build();
        Self {
            client: aws_sdk_s3::Client::from_conf(client_config),
            bucket: config.bucket.clone(),
        }
    }

    pub async fn put_object(&self, key: &str, body: ByteStream) -> ApiResult<()> {
        let (byte_count, _) = body.size_hint();
        let timeout = REPLY_TIMEOUT + Duration::from_secs(byte_count / MIN_UPLOAD_BYTES_PER_SECOND);
        let request = self
            .client
            .put_object()
            .bucket(&self.bucket)
            .key(key)
            .body(body);
        let timeouts = aws_sdk_s3::Config::builder().timeout_config(build_timeouts(timeout));
        request
            .customize()
            .config_override(timeouts)
            .send()
            .await
            .map_err(describe_failure)?;
        Ok(())
    }

    /// `range` is the value of an HTTP `Range` header.
    pub async fn get_object(&self, key: &str, range: Option<&str>) -> ApiResult<Download> {
        let request = self.client.get_object().bucket(&self.bucket).key(key);
        let output = request
            .set_range(range.map(str::to_owned))
            .send()
            .await
            .map_err(|error| {
                match error
                    .raw_response()
                    .map(|response| response.status().as_u16())
                {
                    Some(404) => ApiError::not_found("file"),
                    Some(416) => ApiError::new(
                        StatusCode::RANGE_NOT_SATISFIABLE,
                        "invalid_range",
                        "Range must start inside the file",
                    ),
                    _ => describe_failure(error),
                }
            })?;
        Ok(Download {
            length: output.content_length.unwrap_or_default().unsigned_abs(),
            content_range: output.content_range,
            body: output.body,
        })
    }

    pub async fn list_keys(&self, prefix: &str) -> ApiResult<Vec<String>> {
        let request = self
            .client
            .list_objects_v2()
            .bucket(&self.bucket)
            .prefix(prefix);
        let pages = request
            .into_paginator()
            .send()
            .try_collect()
            .await
            .map_err(describe_failure)?;
        let objects = pages
            .into_iter()
            .flat_map(|page| page.contents.unwrap_or_default());
        Ok(objects.filter_map(|object| object.key).collect())
    }

    /// Deletes one object at a time, because compatible stores differ on batch deletion.
    pub async fn delete_prefix(&self, prefix: &str) -> ApiResult<()> {
        for key in self.list_keys(prefix).await? {
            let request = self.client.delete_object().bucket(&self.bucket).key(key);
            request.send().await.map_err(describe_failure)?;
        }
        Ok(())
    }
}

fn build_timeouts(operation_timeout: Duration) -> TimeoutConfig {
    TimeoutConfig::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .operation_timeout(operation_timeout)
        .build()
}

fn describe_failure(error: impl std::error::Error) -> ApiError {
    ApiError::unavailable("storage_unavailable", DisplayErrorContext(error))
}
