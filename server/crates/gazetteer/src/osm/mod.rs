//! OpenStreetMap PBF extracts.
//!
//! A way or relation refers to its nodes by id. Holding every node's position would take
//! gigabytes for a country, so the file is read in several passes that keep only the few nodes
//! needed to position each entry, at 16 bytes a node. A large country takes several rounds of that.

mod blocks;
mod categories;
mod positions;
mod tags;

use std::collections::{HashMap, HashSet};
use std::hash::{BuildHasher, RandomState};
use std::path::Path;

use fondmap_search::Point;
use osmpbf::{Element, PrimitiveBlock, RelMemberType, Relation, Way};
use rayon::prelude::*;

use crate::{Cause, Entry, Kind, Sink};
use blocks::{BlockFile, BlockKind};
use positions::{NodePositions, Position, convert_to_point, find_center};
use tags::{ObjectType, Tags};

/// An area is positioned at the mean of this many nodes of its outline.
const OUTLINE_SAMPLE_SIZE: usize = 8;
/// Ways are positioned in rounds that need about this many nodes: 384 MB.
const ROUND_NODE_COUNT: usize = 24_000_000;
/// The shares of the first pass and of the ways in the progress of a file.
const FIRST_PASS_SHARE: f64 = 0.45;
const WAYS_SHARE: f64 = 0.54;

/// Each way that positions a relation, with the points that stand for it.
type MemberWays = HashMap<i64, Vec<Point>>;

pub fn read_entries(path: &Path, sink: &mut Sink) -> Result<(), Cause> {
    read_in_rounds(path, ROUND_NODE_COUNT, sink)
}

fn read_in_rounds(path: &Path, round_node_count: usize, sink: &mut Sink) -> Result<(), Cause> {
    tags::preload_country_boundaries();
    let mut file = BlockFile::new(path);
    let mut member_ways = MemberWays::new();
    file.read_all(
        |block| (read_nodes(block), list_member_ways(block)),
        |(entries, way_ids), progress| {
            member_ways.extend(way_ids.into_iter().map(|id| (id, Vec::new())));
            sink(entries, FIRST_PASS_SHARE * progress)
        },
    )?;

    read_all_ways(&file, round_node_count, &mut member_ways, sink)?;

    for chunk in file.list_chunks(BlockKind::Relations) {
        for entries in file.read_chunk(&chunk, |block| read_relations(block, &member_ways))? {
            sink(entries, FIRST_PASS_SHARE + WAYS_SHARE)?;
        }
    }
    sink(Vec::new(), 1.0)
}

/// Passes the entries of all ways to `sink`, and fills in the points of `member_ways`.
fn read_all_ways(
    file: &BlockFile,
    round_node_count: usize,
    member_ways: &mut MemberWays,
    sink: &mut Sink,
) -> Result<(), Cause> {
    // A street consists of many ways, which share an id within a district.
    let hasher = RandomState::new();
    let mut street_hashes = HashSet::new();
    let chunks = file.list_chunks(BlockKind::Ways);
    let mut round_end = 0;
    while round_end < chunks.len() {
        let round_start = round_end;
        let mut node_ids = Vec::new();
        while round_end < chunks.len() && node_ids.len() < round_node_count {
            let decode = |block: &_| list_needed_nodes(block, member_ways);
            node_ids.extend(file.read_chunk(&chunks[round_end], decode)?.concat());
            round_end += 1;
        }
        let positions = load_positions(file, node_ids)?;

        for (index, chunk) in chunks.iter().enumerate().take(round_end).skip(round_start) {
            let progress = FIRST_PASS_SHARE + WAYS_SHARE * index as f64 / chunks.len() as f64;
            let results = file.read_chunk(chunk, |block| {
                (
                    read_ways(block, &positions),
                    locate_member_ways(block, member_ways, &positions),
                )
            })?;
            for (mut entries, located_ways) in results {
                member_ways.extend(located_ways);
                entries.retain(|entry| {
                    entry.kind != Kind::Street || street_hashes.insert(hasher.hash_one(&entry.id))
                });
                sink(entries, progress)?;
            }
        }
    }
    Ok(())
}

fn load_positions(file: &BlockFile, node_ids: Vec<i64>) -> Result<NodePositions, Cause> {
    let mut positions = NodePositions::new(node_ids);
    let (needed_ids, position_slots) = positions.split();
    if !needed_ids.is_empty() {
        for chunk in file.list_chunks(BlockKind::Nodes) {
            let results = file.read_chunk(&chunk, |block| list_positions(block, needed_ids))?;
            for (index, position) in results.into_iter().flatten() {
                position_slots[index] = position;
            }
        }
    }
    Ok(positions)
}

fn list_member_ways(block: &PrimitiveBlock) -> Vec<i64> {
    block
        .groups()
        .flat_map(|group| group.relations())
        .filter(|relation| {
            Tags::new(relation.tags(), ObjectType::Relation)
                .get_kind()
                .is_some()
        })
        .flat_map(|relation| sample_member_ways(&relation))
        .collect()
}

fn list_needed_nodes(block: &PrimitiveBlock, member_ways: &MemberWays) -> Vec<i64> {
    let mut node_ids = Vec::new();
    for way in block.groups().flat_map(|group| group.ways()) {
        if let Some(kind) = Tags::new(way.tags(), ObjectType::Way).get_kind() {
            node_ids.extend(sample_nodes(&way, kind));
        }
        if member_ways.contains_key(&way.id()) {
            node_ids.extend(sample_nodes(&way, Kind::Venue));
        }
    }
    node_ids
}

fn locate_member_ways(
    block: &PrimitiveBlock,
    member_ways: &MemberWays,
    positions: &NodePositions,
) -> MemberWays {
    block
        .groups()
        .flat_map(|group| group.ways())
        .filter(|way| member_ways.contains_key(&way.id()))
        .map(|way| {
            (
                way.id(),
                positions.list_points(&sample_nodes(&way, Kind::Venue)),
            )
        })
        .collect()
}

fn read_nodes(block: &PrimitiveBlock) -> Vec<Entry> {
    let nodes = block.elements().filter_map(|element| {
        let tags = match &element {
            Element::DenseNode(node) => Tags::new(node.tags(), ObjectType::Node),
            Element::Node(node) => Tags::new(node.tags(), ObjectType::Node),
            Element::Way(_) | Element::Relation(_) => return None,
        };
        Some((
            get_node_position(&element).filter(|_| !tags.is_empty())?,
            tags,
        ))
    });
    // A file of venues can be a single block, which would otherwise leave the other cores idle.
    Vec::from_iter(nodes)
        .into_par_iter()
        .filter_map(|((id, position), tags)| tags.build_entry(id, convert_to_point(position)?))
        .collect()
}

/// Returns positions by their index in `needed_ids`.
fn list_positions(block: &PrimitiveBlock, needed_ids: &[i64]) -> Vec<(usize, Position)> {
    block
        .elements()
        .filter_map(|element| get_node_position(&element))
        .filter_map(|(id, position)| Some((needed_ids.binary_search(&id).ok()?, position)))
        .collect()
}

fn get_node_position(element: &Element) -> Option<(i64, Position)> {
    match element {
        Element::DenseNode(node) => Some((node.id(), (node.decimicro_lat(), node.decimicro_lon()))),
        Element::Node(node) => Some((node.id(), (node.decimicro_lat(), node.decimicro_lon()))),
        Element::Way(_) | Element::Relation(_) => None,
    }
}

fn read_ways(block: &PrimitiveBlock, positions: &NodePositions) -> Vec<Entry> {
    let read_way = |way: Way| {
        let tags = Tags::new(way.tags(), ObjectType::Way);
        let point = find_center(&positions.list_points(&sample_nodes(&way, tags.get_kind()?)))?;
        tags.build_entry(way.id(), point)
    };
    block
        .groups()
        .flat_map(|group| group.ways())
        .filter_map(read_way)
        .collect()
}

fn read_relations(block: &PrimitiveBlock, member_ways: &MemberWays) -> Vec<Entry> {
    let read_relation = |relation: Relation| {
        let tags = Tags::new(relation.tags(), ObjectType::Relation);
        tags.get_kind()?;
        let way_ids = sample_member_ways(&relation);
        let points = way_ids
            .iter()
            .filter_map(|id| member_ways.get(id))
            .flatten();
        tags.build_entry(
            relation.id(),
            find_center(&Vec::from_iter(points.copied()))?,
        )
    };
    block
        .groups()
        .flat_map(|group| group.relations())
        .filter_map(read_relation)
        .collect()
}

/// Returns the nodes whose mean is the way's position.
fn sample_nodes(way: &Way, kind: Kind) -> Vec<i64> {
    let node_ids: Vec<i64> = way.refs().collect();
    match node_ids.as_slice() {
        [first, outline @ ..] if outline.last() == Some(first) && kind != Kind::Street => {
            // Addresses are most of a country's entries, and opposite corners suffice for a house.
            sample_evenly(
                outline,
                if kind == Kind::Address {
                    2
                } else {
                    OUTLINE_SAMPLE_SIZE
                },
            )
        }
        // The mean of a line can lie far from it; its middle node cannot.
        line => line.get(line.len() / 2).copied().into_iter().collect(),
    }
}

fn sample_member_ways(relation: &Relation) -> Vec<i64> {
    let way_ids: Vec<i64> = relation
        .members()
        .filter(|member| member.member_type == RelMemberType::Way)
        .filter(|member| member.role().is_ok_and(|role| role != "inner"))
        .map(|member| member.member_id)
        .collect();
    sample_evenly(&way_ids, OUTLINE_SAMPLE_SIZE)
}

fn sample_evenly(ids: &[i64], max_count: usize) -> Vec<i64> {
    let count = ids.len().min(max_count);
    (0..count)
        .map(|index| ids[index * ids.len() / count])
        .collect()
}

#[cfg(test)]
#[path = "../../tests/read/pbf_writer.rs"]
mod pbf_writer;

#[cfg(test)]
mod tests {
    use super::pbf_writer::PbfWriter;
    use super::*;

    #[test]
    fn ways_and_relations_are_positioned_across_rounds() {
        let mut writer = PbfWriter::new();
        for id in 1..=40 {
            writer.add_node(id, 41.0, id as f64, &[]);
            writer.add_way(id as u64, &[id], &[("name", "Wall")]);
        }
        writer.add_relation(1, &[1, 39], &[("name", "Fort"), ("type", "site")]);
        let file = tempfile::NamedTempFile::new().unwrap();
        std::fs::write(&file, &writer.bytes).unwrap();

        let mut longitudes = Vec::new();
        read_in_rounds(file.path(), 1, &mut |entries, _| {
            longitudes.extend(entries.iter().map(|entry| entry.point.lng as i64));
            Ok(())
        })
        .unwrap();

        assert_eq!(longitudes, Vec::from_iter((1..=40).chain([20])));
    }
}
