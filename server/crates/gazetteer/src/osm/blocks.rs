//! Decodes the blocks of a PBF file in parallel and hands their results over in file order.

use std::path::Path;

use osmpbf::{Blob, BlobReader, BlobType, ByteOffset, PrimitiveBlock};
use rayon::prelude::*;

use crate::Cause;

/// The number of blocks, of about 8,000 objects each, that are in memory at once.
const CHUNK_SIZE: usize = 16;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum BlockKind {
    Nodes,
    Ways,
    Relations,
}

pub struct BlockFile<'a> {
    path: &'a Path,
    /// Filled by [`BlockFile::read_all`], so that later passes skip the other blocks.
    block_offsets: Vec<(BlockKind, ByteOffset)>,
}

impl<'a> BlockFile<'a> {
    pub fn new(path: &'a Path) -> Self {
        Self {
            path,
            block_offsets: Vec::new(),
        }
    }

    /// Passes the result of `decode` for every block to `consume`, with the progress from 0 to 1.
    pub fn read_all<T: Send>(
        &mut self,
        decode: impl Fn(&PrimitiveBlock) -> T + Sync,
        mut consume: impl FnMut(T, f64) -> Result<(), Cause>,
    ) -> Result<(), Cause> {
        let file_size = self.path.metadata()?.len() as f64;
        let mut reader = BlobReader::seekable_from_path(self.path)?;
        loop {
            let mut blobs = reader
                .by_ref()
                .take(CHUNK_SIZE)
                .collect::<Result<Vec<_>, _>>()?;
            if blobs.is_empty() {
                return Ok(());
            }
            blobs.retain(|blob| blob.get_type() == BlobType::OsmData);
            let results = decode_blobs(&blobs, |block| (list_kinds(block), decode(block)))?;
            for (blob, (kinds, result)) in blobs.iter().zip(results) {
                let offset = blob.offset().expect("a seekable reader records offsets");
                self.block_offsets
                    .extend(kinds.into_iter().map(|kind| (kind, offset)));
                consume(result, offset.0 as f64 / file_size)?;
            }
        }
    }

    /// Like [`BlockFile::read_all`], for the blocks in which it found objects of `kind`.
    pub fn read<T: Send>(
        &self,
        kind: BlockKind,
        decode: impl Fn(&PrimitiveBlock) -> T + Sync,
        mut consume: impl FnMut(T, f64) -> Result<(), Cause>,
    ) -> Result<(), Cause> {
        let offsets: Vec<ByteOffset> = self
            .block_offsets
            .iter()
            .filter(|(block_kind, _)| *block_kind == kind)
            .map(|(_, offset)| *offset)
            .collect();
        let mut reader = BlobReader::seekable_from_path(self.path)?;
        let mut block_count = 0.0;
        for chunk in offsets.chunks(CHUNK_SIZE) {
            let blobs = chunk.iter().map(|offset| reader.blob_from_offset(*offset));
            for result in decode_blobs(&blobs.collect::<Result<Vec<_>, _>>()?, &decode)? {
                block_count += 1.0;
                consume(result, block_count / offsets.len() as f64)?;
            }
        }
        Ok(())
    }
}

fn decode_blobs<T: Send>(
    blobs: &[Blob],
    decode: impl Fn(&PrimitiveBlock) -> T + Sync,
) -> osmpbf::Result<Vec<T>> {
    blobs
        .par_iter()
        .map(|blob| Ok(decode(&blob.to_primitiveblock()?)))
        .collect()
}

fn list_kinds(block: &PrimitiveBlock) -> Vec<BlockKind> {
    let has_kind = |kind: &BlockKind| {
        block.groups().any(|group| match kind {
            BlockKind::Nodes => group.dense_nodes().len() + group.nodes().len() > 0,
            BlockKind::Ways => group.ways().len() > 0,
            BlockKind::Relations => group.relations().len() > 0,
        })
    };
    [BlockKind::Nodes, BlockKind::Ways, BlockKind::Relations]
        .into_iter()
        .filter(has_kind)
        .collect()
}
