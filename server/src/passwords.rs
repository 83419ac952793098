//! Argon2id password hashing, off the request threads.

use argon2::{Argon2, PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult};

/// Each hash takes 19 MiB, so the number in progress is bounded.
static HASH_PERMITS: Semaphore = Semaphore::const_new(4);

pub async fn hash_password(password: &str) -> ApiResult<String> {
    let hash = run_argon2(password, |password| {
        Argon2::default().hash_password(password)
    })
    .await?;
    Ok(hash.map_err(ApiError::internal)?.to_string())
}

/// Takes as long without a `stored_hash` as with one, so that timing does not reveal an account.
pub async fn verify_password(password: &str, stored_hash: Option<String>) -> ApiResult<bool> {
    let Some(stored_hash) = stored_hash else {
        return hash_password(password).await.map(|_| false);
    };
    run_argon2(password, move |password| {
        Argon2::default()
            .verify_password(password, stored_hash.as_str())
            .is_ok()
    })
    .await
}

/// Keyboards compose accented letters differently, so the password is normalised first.
async fn run_argon2<T: Send + 'static>(
    password: &str,
    work: impl FnOnce(&[u8]) -> T + Send + 'static,
) -> ApiResult<T> {
    let password: String = password.nfkc().collect();
    let permit = HASH_PERMITS.acquire().await.map_err(ApiError::internal)?;
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        work(password.as_bytes())
    })
    .await
    .map_err(ApiError::internal)
}
