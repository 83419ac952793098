use std::io;

use quick_xml::{
    Writer,
    events::{BytesDecl, BytesText, Event},
};

use crate::text::clean_text;

pub(super) type XmlWriter<'a> = Writer<&'a mut Vec<u8>>;

pub(super) fn start_document(output: &mut Vec<u8>) -> io::Result<XmlWriter<'_>> {
    let mut writer = Writer::new_with_indent(output, ' ', 2);
    writer.write_event(Event::Decl(BytesDecl::new("1.0", Some("UTF-8"), None)))?;
    Ok(writer)
}

/// Writes nothing when `text` is absent or blank.
pub(super) fn write_text_element(
    writer: &mut XmlWriter,
    name: &str,
    text: Option<&str>,
) -> io::Result<()> {
    let text = clean_text(text.unwrap_or_default());
    if !text.is_empty() {
        writer
            .create_element(name)
            .write_text_content(BytesText::new(&text))?;
    }
    Ok(())
}

/// Writes the element `name` around whatever `write_children` writes.
pub(super) fn write_parent_element(
    writer: &mut XmlWriter,
    name: &str,
    attributes: &[(&str, &str)],
    write_children: impl FnOnce(&mut XmlWriter) -> io::Result<()>,
) -> io::Result<()> {
    writer
        .create_element(name)
        .with_attributes(attributes.iter().copied())
        .write_inner_content(write_children)?;
    Ok(())
}
