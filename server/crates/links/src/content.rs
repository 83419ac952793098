use crate::{PlaceLink, Position, PostLink, ShortPlusCode};

/// Words that follow a comma and still belong to a business name.
const COMPANY_SUFFIXES: [&str; 6] = ["inc", "ltd", "llc", "lda", "s.a", "co"];

/// What a link refers to, once read.
#[derive(Debug, PartialEq)]
pub enum Content {
    Place(SourcePlace),
    List(PlaceList),
    /// `file` is the map's KML or KMZ export.
    CustomMap {
        id: String,
        file: Vec<u8>,
    },
    Post(PostLink, Post),
}

/// A place as its source describes it. Without `pin`, it must be geocoded.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct SourcePlace {
    pub name: Option<String>,
    pub address: Option<String>,
    pub note: Option<String>,
    pub pin: Option<Position>,
    /// The centre of the sender's map.
    pub viewport: Option<Position>,
    /// A position within kilometres of the place, to select among places with the same name.
    pub position_hint: Option<Position>,
    pub provider_id: Option<String>,
    pub is_web_search: bool,
}

impl SourcePlace {
    /// Sets `name`, and `address` if it is absent, from a label of the form `NAME, ADDRESS`.
    pub fn set_label(&mut self, label: &str) {
        let is_address_start = |rest: &str| {
            let field = rest.split(',').next().unwrap_or_default();
            !COMPANY_SUFFIXES.contains(&field.trim().trim_end_matches('.').to_lowercase().as_str())
        };
        let comma_index = label
            .match_indices(',')
            .map(|(index, _)| index)
            .find(|index| is_address_start(&label[index + 1..]));
        match comma_index {
            Some(index) if self.address.is_none() && ShortPlusCode::parse(label).is_none() => {
                self.name = clean_text(&label[..index]);
                self.address = clean_text(&label[index + 1..]);
            }
            _ => self.name = clean_text(label),
        }
    }
}

impl From<&PlaceLink> for SourcePlace {
    fn from(link: &PlaceLink) -> Self {
        let reference = link.reference.as_ref();
        let mut place = Self {
            address: link.address.clone(),
            pin: link.pin,
            viewport: link.viewport,
            position_hint: reference
                .and_then(|reference| reference.get_feature_id()?.get_position_hint())
                .or(link.viewport),
            provider_id: reference.map(|reference| reference.format_provider_id(link.service)),
            is_web_search: link.is_web_search,
            ..Self::default()
        };
        if let Some(label) = &link.label {
            place.set_label(label);
        }
        place
    }
}

#[derive(Debug, PartialEq)]
pub struct PlaceList {
    pub title: Option<String>,
    pub description: Option<String>,
    pub places: Vec<SourcePlace>,
    /// Entries that the list counts but the reply did not contain.
    pub missing_count: usize,
}

#[derive(Debug, Default, PartialEq)]
pub struct Post {
    /// The caption, followed by any text shown over the video, one item a line.
    pub text: String,
    pub location_tag: Option<LocationTag>,
}

impl Post {
    /// Returns `None` when there is nothing to detect places in.
    pub(crate) fn new<'a>(
        texts: impl IntoIterator<Item = &'a str>,
        location_tag: Option<LocationTag>,
    ) -> Option<Self> {
        let lines: Vec<String> = texts.into_iter().filter_map(clean_text).collect();
        (!lines.is_empty() || location_tag.is_some()).then(|| Self {
            text: lines.join("\n"),
            location_tag,
        })
    }
}

#[derive(Clone, Debug, PartialEq)]
pub struct LocationTag {
    pub name: String,
    pub address: Option<String>,
    pub position: Option<Position>,
}

/// Zero-width and bidirectional control characters. The joiner U+200D is part of emoji and stays.
pub(crate) fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}' | '\u{2066}'..='\u{2069}' | '\u{FEFF}'
    )
}

/// Trims `text` and removes invisible and control characters other than line breaks and tabs.
pub(crate) fn clean_text(text: &str) -> Option<String> {
    let is_kept = |c: &char| matches!(c, '\n' | '\t') || !(c.is_control() || is_invisible(*c));
    let text: String = text.chars().filter(is_kept).collect();
    Some(text.trim().to_owned()).filter(|text| !text.is_empty())
}
