//! Values for PostgreSQL's `tsvector` and `tsquery` types that bypass its text parser.

/// Longer lexemes are cut to this many bytes, in documents and queries alike, which keeps
/// them under PostgreSQL's limit of 2,046 bytes.
const MAX_LEXEME_BYTES: usize = 128;
const TYPICAL_DOCUMENT_BYTES: usize = 768;

/// The lexemes of one document. Bind [`Lexemes::to_sql`] as `$1::text::tsvector`, which sorts them
/// and removes repetitions.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Lexemes(String);

impl Default for Lexemes {
    fn default() -> Self {
        Self(String::with_capacity(TYPICAL_DOCUMENT_BYTES))
    }
}

impl Lexemes {
    pub fn insert(&mut self, lexeme: &str) {
        if !lexeme.is_empty() {
            push_quoted(lexeme, &mut self.0);
            self.0.push(' ');
        }
    }

    pub fn to_sql(&self) -> String {
        self.0.trim_end().to_owned()
    }
}

impl<Lexeme: AsRef<str>> FromIterator<Lexeme> for Lexemes {
    fn from_iter<Input: IntoIterator<Item = Lexeme>>(input: Input) -> Self {
        let mut lexemes = Self::default();
        for lexeme in input {
            lexemes.insert(lexeme.as_ref());
        }
        lexemes
    }
}

/// A text search condition. Bind [`TsQuery::as_sql`] as `$1::text::tsquery`.
///
/// Every lexeme is quoted, so text cannot be read as an operator.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct TsQuery(String);

impl TsQuery {
    /// Matches documents that contain `lexeme`.
    pub fn exact(lexeme: &str) -> Self {
        if lexeme.is_empty() {
            return Self::nothing();
        }
        Self(quote(lexeme))
    }

    /// Matches documents with a lexeme that starts with `prefix`.
    pub fn prefix(prefix: &str) -> Self {
        if prefix.is_empty() {
            return Self::nothing();
        }
        Self(format!("{}:*", quote(prefix)))
    }

    /// Matches documents that meet every condition, or none if there is no condition.
    pub fn all(conditions: impl IntoIterator<Item = Self>) -> Self {
        Self::join(conditions, "&")
    }

    /// Matches documents that meet at least one condition.
    pub fn any(conditions: impl IntoIterator<Item = Self>) -> Self {
        Self::join(conditions, "|")
    }

    pub fn as_sql(&self) -> &str {
        &self.0
    }

    /// An empty `tsquery` raises a notice, so this asks for a lexeme that no document has.
    fn nothing() -> Self {
        Self("' '".to_owned())
    }

    fn join(conditions: impl IntoIterator<Item = Self>, operator: &str) -> Self {
        let mut operands: Vec<String> = conditions.into_iter().map(|query| query.0).collect();
        match operands.len() {
            0 => Self::nothing(),
            1 => Self(operands.remove(0)),
            _ => Self(format!("({})", operands.join(operator))),
        }
    }
}

fn quote(lexeme: &str) -> String {
    let mut quoted = String::with_capacity(lexeme.len() + 2);
    push_quoted(lexeme, &mut quoted);
    quoted
}

fn push_quoted(lexeme: &str, sql: &mut String) {
    let lexeme = &lexeme[..lexeme.floor_char_boundary(MAX_LEXEME_BYTES)];
    sql.push('\'');
    if lexeme.bytes().any(|byte| matches!(byte, b'\'' | b'\\' | 0)) {
        let escaped = lexeme.replace('\\', r"\\").replace('\'', r"\'");
        sql.push_str(&escaped.replace('\0', "\u{FFFD}"));
    } else {
        sql.push_str(lexeme);
    }
    sql.push('\'');
}
