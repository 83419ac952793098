use std::ops::ControlFlow;
use std::path::PathBuf;

use fondmap_gazetteer::{build_lexemes, read_files};
use sqlx::PgPool;
use tokio::sync::mpsc;

use crate::db::gazetteer;

/// The reader runs at most this many batches ahead of the database, which bounds memory.
const QUEUED_BATCH_COUNT: usize = 2;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ImportMode {
    /// Adds and updates entries.
    Merge,
    /// Also deletes the entries that are in none of the files.
    Replace,
}

pub struct ImportProgress {
    pub path: PathBuf,
    /// Of the work on `path`.
    pub percent: u8,
    /// In all files so far.
    pub entry_count: u64,
}

#[derive(Debug, Default, PartialEq, Eq)]
pub struct ImportSummary {
    pub entry_count: u64,
    pub deleted_count: u64,
}

/// Loads OpenStreetMap PBF extracts and GeoNames files, and calls `report_progress` at every tenth
/// of a file.
///
/// Entries have stable ids and each batch commits by itself, so an import can be repeated or
/// interrupted. Nothing is deleted unless every file was read.
pub async fn import_gazetteer(
    pool: &PgPool,
    paths: Vec<PathBuf>,
    mode: ImportMode,
    mut report_progress: impl FnMut(&ImportProgress),
) -> anyhow::Result<ImportSummary> {
    let (sender, mut receiver) = mpsc::channel(QUEUED_BATCH_COUNT);
    let reader = tokio::task::spawn_blocking(move || {
        read_files(&paths, |batch| {
            let lexemes = build_lexemes(&batch.entries);
            let percent = (batch.progress * 10.0) as u8 * 10;
            match sender.blocking_send((batch.path.to_owned(), percent, batch.entries, lexemes)) {
                Ok(()) => ControlFlow::Continue(()),
                Err(_) => ControlFlow::Break(()),
            }
        })
    });

    // The import list is a temporary table, so this connection must not return to the pool.
    let connection = &mut pool.acquire().await?.detach();
    gazetteer::create_import_list(connection).await?;
    let mut summary = ImportSummary::default();
    let mut progress = ImportProgress {
        path: PathBuf::new(),
        percent: 0,
        entry_count: 0,
    };
    while let Some((path, percent, entries, lexemes)) = receiver.recv().await {
        if !entries.is_empty() {
            gazetteer::upsert_entries(connection, &entries, &lexemes).await?;
            if mode == ImportMode::Replace {
                gazetteer::extend_import_list(connection, &entries).await?;
            }
            summary.entry_count += entries.len() as u64;
        }
        if (&path, percent) != (&progress.path, progress.percent) {
            progress = ImportProgress {
                path,
                percent,
                entry_count: summary.entry_count,
            };
            report_progress(&progress);
        }
    }
    gazetteer::finish_import(connection).await?;
    reader.await??;

    if mode == ImportMode::Replace {
        summary.deleted_count = gazetteer::delete_unlisted_entries(connection).await?;
    }
    Ok(summary)
}

impl std::fmt::Display for ImportProgress {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        let Self {
            path,
            percent,
            entry_count,
        } = self;
        write!(
            formatter,
            "{}: {percent}% ({entry_count} entries so far)",
            path.display()
        )
    }
}
