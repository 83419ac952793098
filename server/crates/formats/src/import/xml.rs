//! A streaming XML reader with a depth limit. It never expands entities that a DTD declares.

use quick_xml::{
    Reader, XmlVersion,
    events::{BytesStart, Event},
};

use crate::{
    ImportError,
    error::format_reason,
    limits::{MAX_NESTING_DEPTH, MAX_VALUE_BYTES},
};

pub(super) struct Element<'a>(BytesStart<'a>);

impl Element<'_> {
    /// The name without its namespace prefix.
    pub fn name(&self) -> &str {
        self.0.local_name().into_inner()
    }

    /// The value of the attribute, or an empty string.
    pub fn get_attribute(&self, name: &str) -> String {
        let attribute = self.0.try_get_attribute(name).ok().flatten();
        attribute
            .map(|attribute| {
                let value = attribute.normalized_value(XmlVersion::Implicit1_0);
                value.unwrap_or(attribute.value).into_owned()
            })
            .unwrap_or_default()
    }
}

/// Points inside one element. The caller consumes each child that [`Self::next_child`] returns,
/// with [`Self::read_text`], with [`Self::skip_element`] or by iterating over its children.
pub(super) struct XmlCursor<'a> {
    source: &'a str,
    reader: Reader<&'a [u8]>,
    depth: usize,
}

impl<'a> XmlCursor<'a> {
    pub fn new(source: &'a str) -> Self {
        let mut reader = Reader::from_str(source);
        reader.config_mut().expand_empty_elements = true;
        reader.config_mut().allow_dangling_amp = true;
        Self {
            source,
            reader,
            depth: 0,
        }
    }

    /// Enters the next child, or leaves the current element and returns `None`.
    pub fn next_child(&mut self) -> Result<Option<Element<'a>>, ImportError> {
        loop {
            match self.next_event()? {
                Event::Start(start) => return Ok(Some(Element(start))),
                Event::End(_) | Event::Eof => return Ok(None),
                _ => {}
            }
        }
    }

    /// Leaves the current element and returns up to `MAX_VALUE_BYTES` of its descendants' text.
    pub fn read_text(&mut self) -> Result<String, ImportError> {
        let element_depth = self.depth;
        let mut text = String::new();
        let mut append = |part: &str| {
            text.push_str(&part[..part.floor_char_boundary(MAX_VALUE_BYTES - text.len())]);
        };
        while self.depth >= element_depth {
            match self.next_event()? {
                Event::Text(part) => append(&part),
                Event::CData(part) => append(&part),
                Event::GeneralRef(name) => {
                    append(&html_escape::decode_html_entities(&format!("&{};", &*name)));
                }
                // Some writers put HTML into a description without escaping it.
                Event::End(end) if matches!(end.local_name().into_inner(), "br" | "p") => {
                    append("\n");
                }
                _ => {}
            }
        }
        Ok(text)
    }

    /// Leaves the current element.
    pub fn skip_element(&mut self) -> Result<(), ImportError> {
        let element_depth = self.depth;
        while self.depth >= element_depth {
            self.next_event()?;
        }
        Ok(())
    }

    fn next_event(&mut self) -> Result<Event<'a>, ImportError> {
        let event = match self.reader.read_event() {
            Ok(event) => event,
            Err(error) => return Err(self.create_error(self.reader.error_position(), error)),
        };
        match event {
            Event::Start(_) if self.depth == MAX_NESTING_DEPTH => {
                return Err(ImportError::NestingTooDeep);
            }
            Event::Start(_) => self.depth += 1,
            Event::End(_) => self.depth -= 1,
            Event::Eof if self.depth > 0 => {
                let offset = self.reader.buffer_position();
                return Err(self.create_error(offset, "the file ends inside an element"));
            }
            _ => {}
        }
        Ok(event)
    }

    fn create_error(&self, offset: u64, reason: impl ToString) -> ImportError {
        let preceding_bytes = self.source.bytes().take(offset as usize);
        ImportError::InvalidXml {
            line: preceding_bytes.filter(|byte| *byte == b'\n').count() + 1,
            reason: format_reason(reason),
        }
    }
}
