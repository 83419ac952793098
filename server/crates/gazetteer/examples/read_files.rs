//! Does an import's work without its database writes, for timing beside `osmium export`.
//!
//! `cargo run --release -p fondmap-gazetteer --example read_files -- FILE...`

use std::ops::ControlFlow;
use std::path::PathBuf;

use fondmap_gazetteer::{ReadError, build_lexemes, read_files};

fn main() -> Result<(), ReadError> {
    let paths: Vec<PathBuf> = std::env::args_os().skip(1).map(PathBuf::from).collect();
    let mut entry_count = 0;
    let mut lexeme_byte_count = 0;
    read_files(&paths, |batch| {
        entry_count += batch.entries.len();
        lexeme_byte_count += build_lexemes(&batch.entries)
            .iter()
            .map(String::len)
            .sum::<usize>();
        ControlFlow::Continue(())
    })?;
    println!("{entry_count} entries, {lexeme_byte_count} bytes of lexemes");
    Ok(())
}
