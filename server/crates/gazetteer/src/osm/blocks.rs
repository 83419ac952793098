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

/// Blocks that are decoded together.
pub type Chunk = Vec<ByteOffset>;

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

    /// The blocks in which [`BlockFile::read_all`] found objects of `kind`.
    pub fn list_chunks(&self, kind: BlockKind) -> Vec<Chunk> {
        let offsets: Vec<ByteOffset> = self
            .block_offsets
            .iter()
            .filter(|(block_kind, _)| *block_kind == kind)
            .map(|(_, offset)| *offset)
            .collect();
        offsets.chunks(CHUNK_SIZE).map(Vec::from).collect()
    }

    /// Returns the result of `decode` for every block of `chunk`.
    pub fn read_chunk<T: Send>(
        &self,
        chunk: &Chunk,
        decode: impl Fn(&PrimitiveBlock) -> T + Sync,
    ) -> osmpbf::Result<Vec<T>> {
        let mut reader = BlobReader::seekable_from_path(self.path)?;
        let blobs = chunk.iter().map(|offset| reader.blob_from_offset(*offset));
        decode_blobs(&blobs.collect::<Result<Vec<_>, _>>()?, decode)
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
