//! OpenStreetMap PBF extracts.
//!
//! A way or relation refers to its nodes by id. Holding every node's position would take
//! gigabytes for a country, so the file is read in several passes that keep only the few nodes
//! needed to position each entry, at 16 bytes a node.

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
use positions::{NodePositions, Position, convert_to_point};
use tags::{ObjectType, Tags};

/// An area is positioned at the mean of this many nodes of its outline.
const OUTLINE_SAMPLE_SIZE: usize = 8;

pub fn read_entries(path: &Path, sink: &mut Sink) -> Result<(), Cause> {
    tags::preload_country_boundaries();
    let mut file = BlockFile::new(path);
    let mut node_ids = Vec::new();

    // Each member way of a relation, with the nodes that stand for it.
    let mut member_ways: HashMap<i64, Vec<i64>> = HashMap::new();
    file.read_all(
        |block| (read_nodes(block), list_member_ways(block)),
        |(entries, way_ids), progress| {
            member_ways.extend(way_ids.into_iter().map(|id| (id, Vec::new())));
            sink(entries, 0.45 * progress)
        },
    )?;

    let member_way_ids: HashSet<i64> = member_ways.keys().copied().collect();
    file.read(
        BlockKind::Ways,
        |block| list_needed_nodes(block, &member_way_ids),
        |needed, progress| {
            node_ids.extend(needed.node_ids);
            member_ways.extend(needed.member_ways);
            sink(Vec::new(), 0.45 + 0.05 * progress)
        },
    )?;
    node_ids.extend(member_ways.values().flatten());

    let mut positions = NodePositions::new(node_ids);
    let (needed_ids, position_slots) = positions.split();
    if !needed_ids.is_empty() {
        file.read(
            BlockKind::Nodes,
            |block| list_positions(block, needed_ids),
            |positions, progress| {
                for (index, position) in positions {
                    position_slots[index] = position;
                }
                sink(Vec::new(), 0.5 + 0.05 * progress)
            },
        )?;
    }

    // A street consists of many ways, which share an id within a district.
    let hasher = RandomState::new();
    let mut street_hashes = HashSet::new();
    file.read(
        BlockKind::Ways,
        |block| read_ways(block, &positions),
        |mut entries, progress| {
            entries.retain(|entry| {
                entry.kind != Kind::Street || street_hashes.insert(hasher.hash_one(&entry.id))
            });
            sink(entries, 0.55 + 0.44 * progress)
        },
    )?;

    file.read(
        BlockKind::Relations,
        |block| read_relations(block, &member_ways, &positions),
        |entries, _| sink(entries, 0.99),
    )?;
    sink(Vec::new(), 1.0)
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

#[derive(Default)]
struct NeededNodes {
    node_ids: Vec<i64>,
    member_ways: Vec<(i64, Vec<i64>)>,
}

fn list_needed_nodes(block: &PrimitiveBlock, member_way_ids: &HashSet<i64>) -> NeededNodes {
    let mut needed = NeededNodes::default();
    for way in block.groups().flat_map(|group| group.ways()) {
        if let Some(kind) = Tags::new(way.tags(), ObjectType::Way).get_kind() {
            needed.node_ids.extend(sample_nodes(&way, kind));
        }
        if member_way_ids.contains(&way.id()) {
            needed
                .member_ways
                .push((way.id(), sample_nodes(&way, Kind::Venue)));
        }
    }
    needed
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
        let point = positions.find_center(&sample_nodes(&way, tags.get_kind()?))?;
        tags.build_entry(way.id(), point)
    };
    block
        .groups()
        .flat_map(|group| group.ways())
        .filter_map(read_way)
        .collect()
}

fn read_relations(
    block: &PrimitiveBlock,
    member_ways: &HashMap<i64, Vec<i64>>,
    positions: &NodePositions,
) -> Vec<Entry> {
    let find_center = |relation: &Relation| -> Option<Point> {
        let way_ids = sample_member_ways(relation);
        let node_ids = way_ids
            .iter()
            .filter_map(|id| member_ways.get(id))
            .flatten();
        positions.find_center(&Vec::from_iter(node_ids.copied()))
    };
    let read_relation = |relation: Relation| {
        let tags = Tags::new(relation.tags(), ObjectType::Relation);
        tags.get_kind()?;
        tags.build_entry(relation.id(), find_center(&relation)?)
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
