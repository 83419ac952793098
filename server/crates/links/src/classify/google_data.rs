//! The `data=` part of a Google Maps URL: a sequence of `!<field number><type letter><value>`.
//! The value of type `m` is the number of following tokens that are nested inside it.

use crate::{FeatureId, Position};

#[derive(Clone, Copy)]
pub(super) struct DataTokens<'a>(pub &'a [&'a str]);

impl<'a> DataTokens<'a> {
    pub fn find_list_id(self) -> Option<&'a str> {
        self.0
            .windows(2)
            .find_map(|pair| pair[0].strip_prefix("11m").and(pair[1].strip_prefix("2s")))
    }

    /// The last position is the place; earlier ones belong to what the sender looked at before.
    pub fn find_pin(self) -> Option<Position> {
        self.0.windows(2).rev().find_map(|pair| {
            Position::parse_parts(pair[0].strip_prefix("3d")?, pair[1].strip_prefix("4d")?)
        })
    }

    pub fn find_feature_id(self) -> Option<FeatureId> {
        let token = self
            .0
            .iter()
            .rev()
            .find(|token| token.starts_with("1s0x"))?;
        FeatureId::parse(&token[2..])
    }

    /// The position of a route's stop, which has the longitude first.
    pub fn find_stop_pin(self) -> Option<Position> {
        let pin = self
            .get_children("2m")
            .next()
            .and_then(|child| match child.0 {
                [lng, lat] => {
                    Position::parse_parts(lat.strip_prefix("2d")?, lng.strip_prefix("1d")?)
                }
                _ => None,
            });
        pin.or_else(|| self.find_pin())
    }

    pub fn find_stop(self, stop_index: usize) -> Option<Self> {
        self.get_children("4m")
            .next()?
            .get_children("4m")
            .next()?
            .get_children("1m")
            .nth(stop_index)
    }

    /// The contents of each top-level token that starts with `prefix`.
    fn get_children(self, prefix: &'static str) -> impl Iterator<Item = Self> {
        let mut remaining = self.0;
        std::iter::from_fn(move || {
            let (token, rest) = remaining.split_first()?;
            let nested_count = token
                .trim_start_matches(|c: char| c.is_ascii_digit())
                .strip_prefix('m')
                .and_then(|count| count.parse().ok())
                .unwrap_or(0);
            let (nested, rest) = rest.split_at(rest.len().min(nested_count));
            remaining = rest;
            Some((token, Self(nested)))
        })
        .filter(move |(token, _)| token.starts_with(prefix))
        .map(|(_, nested)| nested)
    }
}
