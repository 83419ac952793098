//! Keeps one user's slow uploads from taking all of the process's upload capacity.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};

use actix_web::http::StatusCode;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// More than the media of one place, and half of the default `MAX_CONCURRENT_UPLOADS`.
const MAX_UPLOADS_PER_USER: usize = 16;

/// The number of uploads in progress, by user.
#[derive(Default)]
pub struct UploadPermits(Mutex<HashMap<Uuid, usize>>);

/// Counts as one upload of its user until it is dropped.
pub struct UploadPermit<'a> {
    permits: &'a UploadPermits,
    user_id: Uuid,
}

impl UploadPermits {
    pub fn acquire_permit(&self, user_id: Uuid) -> ApiResult<UploadPermit<'_>> {
        let mut upload_counts = self.lock_counts();
        let upload_count = upload_counts.entry(user_id).or_default();
        if *upload_count == MAX_UPLOADS_PER_USER {
            let message = format!("a user can have {MAX_UPLOADS_PER_USER} uploads in progress");
            let error = ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message);
            return Err(error.with_retry_after(1));
        }
        *upload_count += 1;
        Ok(UploadPermit {
            permits: self,
            user_id,
        })
    }

    fn lock_counts(&self) -> MutexGuard<'_, HashMap<Uuid, usize>> {
        self.0.lock().expect("no holder of the lock panics")
    }
}

impl Drop for UploadPermit<'_> {
    fn drop(&mut self) {
        let mut upload_counts = self.permits.lock_counts();
        upload_counts
            .entry(self.user_id)
            .and_modify(|upload_count| *upload_count -= 1);
        upload_counts.retain(|_, upload_count| *upload_count > 0);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::from_u128(1);

    fn acquire_all(permits: &UploadPermits) -> Vec<UploadPermit<'_>> {
        (0..MAX_UPLOADS_PER_USER)
            .map(|_| permits.acquire_permit(USER_ID).unwrap())
            .collect()
    }

    #[test]
    fn an_upload_beyond_the_limit_is_refused_until_one_ends() {
        let permits = UploadPermits::default();
        let mut held_permits = acquire_all(&permits);
        assert!(permits.acquire_permit(USER_ID).is_err());

        held_permits.pop();

        assert!(permits.acquire_permit(USER_ID).is_ok());
    }

    #[test]
    fn one_user_does_not_limit_another() {
        let permits = UploadPermits::default();
        let _held_permits = acquire_all(&permits);
        assert!(permits.acquire_permit(Uuid::from_u128(2)).is_ok());
    }
}
