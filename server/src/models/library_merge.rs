//! The merge rules of the library: sets in which an add wins over a concurrent remove.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::models::library::LibraryOperationStatus::{Applied, Conflict, Merged, Rejected};
use crate::models::library::{LibraryCollection, LibraryOperation, LibraryOperationResult};
use crate::models::viewer::ShareToken;

pub type EntryKey = (LibraryCollection, Uuid);

#[derive(Clone)]
pub struct Entry {
    pub is_present: bool,
    pub version: i32,
    pub saved_at: DateTime<Utc>,
    pub share_token: Option<String>,
}

/// What is stored about the operations of one request.
pub struct MergeInput {
    /// The entries that the operations name, removed ones included.
    pub entries: HashMap<EntryKey, Entry>,
    /// The results of the operations, and of their base operations, that were received before.
    pub known_results: HashMap<Uuid, LibraryOperationResult>,
    /// The ids of the adds whose target the user may see.
    pub authorized_ids: HashSet<Uuid>,
    pub now: DateTime<Utc>,
}

#[derive(Default)]
pub struct MergeOutput {
    /// One result for each operation, in order.
    pub results: Vec<LibraryOperationResult>,
    pub new_results: Vec<LibraryOperationResult>,
    pub changed_entries: HashMap<EntryKey, Entry>,
}

pub fn get_entry_key(operation: &LibraryOperation) -> EntryKey {
    (operation.kind.collection(), operation.target_id)
}

/// A malformed token opens nothing, so it counts as absent.
pub fn filter_share_token(token: &Option<String>) -> Option<String> {
    token
        .clone()
        .filter(|token| ShareToken::parse(token).is_some())
}

/// Applies `operations` in order.
pub fn merge_operations(operations: &[LibraryOperation], mut input: MergeInput) -> MergeOutput {
    let mut output = MergeOutput::default();
    let mut last_add_ids = HashMap::new();
    for operation in operations {
        let key = get_entry_key(operation);
        if !input.known_results.contains_key(&operation.id) {
            let (result, changed_entry) = if operation.kind.is_add() {
                merge_add(operation, &input)
            } else {
                let base_id = operation
                    .base_operation_id
                    .or(last_add_ids.get(&key).copied());
                merge_remove(operation, base_id, &input)
            };
            if let Some(entry) = changed_entry {
                input.entries.insert(key, entry.clone());
                output.changed_entries.insert(key, entry);
            }
            input.known_results.insert(operation.id, result.clone());
            output.new_results.push(result);
        }
        if operation.kind.is_add() {
            last_add_ids.insert(key, operation.id);
        }
        output
            .results
            .push(input.known_results[&operation.id].clone());
    }
    output
}

fn merge_add(
    operation: &LibraryOperation,
    input: &MergeInput,
) -> (LibraryOperationResult, Option<Entry>) {
    let previous = input.entries.get(&get_entry_key(operation));
    let is_authorized = input.authorized_ids.contains(&operation.id);
    // An entry that the user once had can be restored even if its target is no longer visible.
    if !is_authorized && previous.is_none() {
        return (
            LibraryOperationResult::new(operation.id, Rejected, None),
            None,
        );
    }
    let occurred_at = operation.occurred_at.clamp(DateTime::UNIX_EPOCH, input.now);
    let (status, saved_at) = match previous {
        Some(entry) if entry.is_present => (Merged, entry.saved_at.min(occurred_at)),
        _ => (Applied, occurred_at),
    };
    let version = previous.map_or(1, |entry| entry.version + 1);
    let share_token = filter_share_token(&operation.share_token)
        .filter(|_| is_authorized)
        .or_else(|| previous?.share_token.clone());
    let entry = Entry {
        is_present: true,
        version,
        saved_at,
        share_token,
    };
    (
        LibraryOperationResult::new(operation.id, status, Some(version)),
        Some(entry),
    )
}

fn merge_remove(
    operation: &LibraryOperation,
    base_operation_id: Option<Uuid>,
    input: &MergeInput,
) -> (LibraryOperationResult, Option<Entry>) {
    let applied = LibraryOperationResult::new(operation.id, Applied, None);
    let Some(entry) = input
        .entries
        .get(&get_entry_key(operation))
        .filter(|entry| entry.is_present)
    else {
        return (applied, None);
    };
    let is_version_seen = match base_operation_id.and_then(|id| input.known_results.get(&id)) {
        // The device's own add raised the version by one. Undoing it must not also remove another
        // device's add that it merged with, unless this device had seen that one.
        Some(base) if base.version == Some(entry.version) => {
            base.status == Applied || operation.base_version >= Some(entry.version - 1)
        }
        _ => operation.base_version == Some(entry.version),
    };
    if !is_version_seen {
        return (
            LibraryOperationResult::new(operation.id, Conflict, Some(entry.version)),
            None,
        );
    }
    (
        applied,
        Some(Entry {
            is_present: false,
            ..entry.clone()
        }),
    )
}
