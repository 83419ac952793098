//! How many public places have a lexeme.

use std::collections::{HashMap, HashSet};
use std::sync::{Mutex, MutexGuard};

use sqlx::PgPool;

use crate::db::assistant::count_frequencies;

/// Frequencies are counted up to this many places. Beyond it, lexemes are equally common.
pub const MAX_FREQUENCY: i32 = 200;

/// Counting a lexeme reads its whole list in the index, so a lexeme that has reached
/// [`MAX_FREQUENCY`] is not counted again by this process.
#[derive(Default)]
pub struct FrequencyCounter {
    common_lexemes: Mutex<HashSet<String>>,
}

impl FrequencyCounter {
    pub async fn count_places<'a>(
        &self,
        pool: &PgPool,
        lexemes: impl IntoIterator<Item = &'a String>,
    ) -> sqlx::Result<HashMap<&'a String, i32>> {
        let (common_lexemes, other_lexemes): (Vec<_>, Vec<_>) = lexemes
            .into_iter()
            .partition(|lexeme| self.lock_common_lexemes().contains(*lexeme));
        let mut frequencies: HashMap<_, _> = common_lexemes
            .into_iter()
            .map(|lexeme| (lexeme, MAX_FREQUENCY))
            .collect();
        if other_lexemes.is_empty() {
            return Ok(frequencies);
        }
        let counts = count_frequencies(pool, &other_lexemes, MAX_FREQUENCY).await?;
        for (lexeme, count) in other_lexemes.into_iter().zip(counts) {
            if count == MAX_FREQUENCY {
                self.lock_common_lexemes().insert(lexeme.clone());
            }
            frequencies.insert(lexeme, count);
        }
        Ok(frequencies)
    }

    fn lock_common_lexemes(&self) -> MutexGuard<'_, HashSet<String>> {
        self.common_lexemes
            .lock()
            .expect("no holder of the lock panics")
    }
}
