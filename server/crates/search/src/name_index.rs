//! The lexemes under which a name is indexed.
//!
//! A lexeme is `SCOPE:FORM` followed by a word. Because the scope comes first, a prefix scan in a
//! region reads only that region's part of the GIN index, however common the prefix is elsewhere.
//!
//! Stored lexemes must be rebuilt when this format or the tokenizer changes.

use std::fmt::Write;

use crate::{Cell, CellSize, Lexemes, Point, TsQuery, hebrew, split_words};

/// [`Scope::list_regions`] covers at least this distance around its centre.
pub const REGION_RADIUS_METERS: f64 = 25_000.0;

/// A partition of the index.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord)]
pub enum Scope {
    /// Everything with a position.
    World,
    /// Cities and other large localities.
    Cities,
    /// Map titles and display names.
    Titles,
    /// The documents in one [`CellSize::Region`] cell.
    Region(Cell),
}

impl Scope {
    pub fn list_regions(center: Point) -> Vec<Self> {
        let cells = Cell::cover_circle(center, REGION_RADIUS_METERS, CellSize::Region);
        cells.into_iter().map(Self::Region).collect()
    }

    pub fn from_point(point: Point) -> Self {
        Self::Region(Cell::from_point(point, CellSize::Region))
    }

    pub(crate) fn build_lexeme(self, form: Form, text: &str) -> String {
        LexemeWriter::new(self).write(form, text).to_owned()
    }

    /// Reversed words double the size of a scope, so the largest scope has none.
    pub(crate) fn supports_typos(self) -> bool {
        self != Self::World
    }
}

#[derive(Clone, Copy)]
#[repr(u8)]
pub(crate) enum Form {
    /// One word of a name.
    Word = b'w',
    /// A word spelled backwards, which makes its ending searchable as a prefix.
    ReversedWord = b'r',
    /// All words of a name without spaces.
    WholeName = b'n',
    /// One word of an address.
    AddressWord = b'a',
}

/// Formats a scope once for all of its lexemes, which an import builds by the million.
struct LexemeWriter {
    buffer: String,
    scope_length: usize,
}

impl LexemeWriter {
    fn new(scope: Scope) -> Self {
        let mut buffer = String::with_capacity(64);
        match scope {
            Scope::World => {}
            Scope::Cities => buffer.push('c'),
            Scope::Titles => buffer.push('t'),
            Scope::Region(cell) => write!(buffer, "{cell}").expect("a String accepts any text"),
        }
        buffer.push(':');
        Self {
            scope_length: buffer.len(),
            buffer,
        }
    }

    fn write(&mut self, form: Form, text: &str) -> &str {
        self.buffer.truncate(self.scope_length);
        self.buffer.push(form as u8 as char);
        self.buffer.push_str(text);
        &self.buffer
    }
}

/// Adds the lexemes of `name` in each scope.
pub fn index_name(lexemes: &mut Lexemes, name: &str, scopes: &[Scope]) {
    let words = split_words(name);
    if words.is_empty() {
        return;
    }
    let whole_name = words.concat();
    for scope in scopes {
        let mut writer = LexemeWriter::new(*scope);
        lexemes.insert(writer.write(Form::WholeName, &whole_name));
        for word in &words {
            lexemes.insert(writer.write(Form::Word, word));
            if let Some(stem) = hebrew::strip_article(word) {
                lexemes.insert(writer.write(Form::Word, stem));
            }
            if scope.supports_typos() && word.chars().count() > 1 {
                let reversed: String = word.chars().rev().collect();
                lexemes.insert(writer.write(Form::ReversedWord, &reversed));
            }
        }
    }
}

/// Adds the lexemes of `address` in each scope.
pub fn index_address(lexemes: &mut Lexemes, address: &str, scopes: &[Scope]) {
    let words = split_words(address);
    for scope in scopes {
        let mut writer = LexemeWriter::new(*scope);
        for word in &words {
            lexemes.insert(writer.write(Form::AddressWord, word));
        }
    }
}

/// Returns the lexemes of something with a position: its names, its address and its cells.
pub fn index_place(names: &[impl AsRef<str>], address: Option<&str>, point: Point) -> Lexemes {
    let scopes = [Scope::World, Scope::from_point(point)];
    let mut lexemes = Lexemes::default();
    for name in names {
        index_name(&mut lexemes, name.as_ref(), &scopes);
    }
    if let Some(address) = address {
        index_address(&mut lexemes, address, &scopes);
    }
    for size in [CellSize::Block, CellSize::District] {
        lexemes.insert(&Cell::from_point(point, size).to_string());
    }
    lexemes
}

impl TsQuery {
    /// Matches the documents of [`index_place`] in the cells that cover a circle.
    pub fn circle(center: Point, radius_meters: f64, size: CellSize) -> Self {
        let cells = Cell::cover_circle(center, radius_meters, size);
        Self::any(cells.iter().map(|cell| Self::exact(&cell.to_string())))
    }
}
