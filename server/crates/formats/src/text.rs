//! Text rules shared by import and export.

/// Trims `text`, turns every line ending into `\n` and removes the characters that XML 1.0 or
/// PostgreSQL cannot hold.
pub(crate) fn clean_text(text: &str) -> String {
    let mut cleaned = text.replace("\r\n", "\n").replace('\r', "\n");
    cleaned.retain(
        |character| !matches!(character, '\0'..='\x08' | '\x0b'..='\x1f' | '\u{fffe}' | '\u{ffff}'),
    );
    cleaned.trim().to_owned()
}

/// Cuts `text` to `max_length` characters, the last being an ellipsis. Returns whether it was cut.
pub(crate) fn truncate_text(text: &mut String, max_length: usize) -> bool {
    let mut offsets = text.char_indices().skip(max_length - 1);
    let (Some((cut_offset, _)), Some(_)) = (offsets.next(), offsets.next()) else {
        return false;
    };
    text.truncate(cut_offset);
    text.push('…');
    text.shrink_to_fit();
    true
}

/// Whether a spreadsheet would evaluate `cell` once its leading apostrophes were removed.
///
/// Export adds one apostrophe to such a cell and import removes one, so a cell that already
/// starts with apostrophes also survives a round trip.
pub(crate) fn resembles_formula(cell: &str) -> bool {
    cell.trim_start_matches('\'')
        .starts_with(['=', '+', '-', '@', '＝', '＋', '－', '＠'])
}
