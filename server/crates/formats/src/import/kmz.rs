use std::{
    collections::{HashSet, VecDeque},
    io::{Cursor, Read},
};

use percent_encoding::percent_decode_str;
use url::Url;
use zip::ZipArchive;

use super::{collector::Collector, decode_text, kml::read_kml, xml::XmlCursor};
use crate::{
    ImportError,
    limits::{MAX_NESTING_DEPTH, MAX_TOKEN_COUNT, MAX_UNZIPPED_BYTES},
};

type Archive<'a> = ZipArchive<Cursor<&'a [u8]>>;

/// Reads the archive's root document, then each document of the archive that it links to.
pub(super) fn read_kmz(bytes: &[u8], collector: &mut Collector) -> Result<(), ImportError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(create_archive_error)?;
    let root_path = find_root_document(&archive)?;
    let mut visited_paths = HashSet::from([root_path.clone()]);
    let mut pending_documents = VecDeque::from([(root_path, 1)]);
    let mut remaining_byte_count = MAX_UNZIPPED_BYTES;
    let mut token_count = 0;

    while let Some((path, depth)) = pending_documents.pop_front() {
        if depth > MAX_NESTING_DEPTH {
            return Err(ImportError::NestingTooDeep);
        }
        let document = unzip_document(&mut archive, &path, remaining_byte_count)?;
        remaining_byte_count -= document.len();
        token_count += document
            .iter()
            .filter(|byte| matches!(byte, b'<' | b'&'))
            .count();
        if token_count > MAX_TOKEN_COUNT {
            return Err(ImportError::TooManyTokens);
        }
        for link in read_document(&document, collector)? {
            match resolve_link(&path, &link).filter(|path| archive.index_for_name(path).is_some()) {
                Some(linked_path) if visited_paths.insert(linked_path.clone()) => {
                    pending_documents.push_back((linked_path, depth + 1));
                }
                Some(_) => {}
                None => collector.skip_link(link),
            }
        }
    }
    Ok(())
}

/// Prefers the shallowest document, and `doc.kml` among equals.
fn find_root_document(archive: &Archive) -> Result<String, ImportError> {
    let is_workbook = ["xl/workbook.xml", "content.xml", "Index/Document.iwa"]
        .iter()
        .any(|path| archive.index_for_name(path).is_some());
    if is_workbook {
        return Err(ImportError::Workbook);
    }
    archive
        .file_names()
        .filter_map(Result::ok)
        .filter(|path| path.to_lowercase().ends_with(".kml") && !path.starts_with("__MACOSX/"))
        .min_by_key(|path| (path.matches('/').count(), !path.ends_with("doc.kml")))
        .map(String::from)
        .ok_or(ImportError::ArchiveWithoutKml)
}

fn unzip_document(
    archive: &mut Archive,
    path: &str,
    max_byte_count: usize,
) -> Result<Vec<u8>, ImportError> {
    let file = archive.by_name(path).map_err(create_archive_error)?;
    let declared_size = file.size();
    if declared_size > max_byte_count as u64 {
        return Err(ImportError::ArchiveTooLarge);
    }
    // One byte more than declared reaches the checksum, and reveals a size that is understated.
    let mut document = Vec::with_capacity(declared_size as usize + 1);
    file.take(declared_size + 1)
        .read_to_end(&mut document)
        .map_err(create_archive_error)?;
    if document.len() as u64 > declared_size {
        return Err(create_archive_error("an entry exceeds its declared size"));
    }
    Ok(document)
}

fn read_document(document: &[u8], collector: &mut Collector) -> Result<Vec<String>, ImportError> {
    let text = decode_text(document)?;
    let mut cursor = XmlCursor::new(&text);
    match cursor.next_child()? {
        Some(root) if root.name() == "kml" => read_kml(&mut cursor, collector),
        _ => Err(ImportError::UnsupportedFormat),
    }
}

/// The archive path that a relative `link` names, or `None` for an absolute URL.
fn resolve_link(document_path: &str, link: &str) -> Option<String> {
    let mut document_url = Url::parse("kmz:/").ok()?;
    document_url.set_path(document_path);
    let target = document_url.join(&link.replace('\\', "/")).ok()?;
    let path = percent_decode_str(target.path()).decode_utf8().ok()?;
    (target.scheme() == "kmz").then(|| path.trim_start_matches('/').to_owned())
}

fn create_archive_error(reason: impl ToString) -> ImportError {
    ImportError::InvalidArchive {
        reason: reason.to_string(),
    }
}
