/// Counts the insertions, deletions, substitutions and adjacent transpositions between two strings.
///
/// Returns `None` if there are more than `max_edit_count`, without comparing strings whose lengths
/// already differ by more.
pub fn count_edits(first: &str, second: &str, max_edit_count: usize) -> Option<usize> {
    if first.chars().count().abs_diff(second.chars().count()) > max_edit_count {
        return None;
    }
    Some(strsim::osa_distance(first, second)).filter(|count| *count <= max_edit_count)
}
