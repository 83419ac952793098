use std::fmt;

use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use s2::{cellid::CellID, latlng::LatLng};

use crate::Position;

/// Google's identifier of a place, written `0xCELL:0xCID`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct FeatureId {
    /// An S2 cell near the place, or 0.
    pub cell_id: u64,
    pub cid: u64,
}

impl FeatureId {
    /// Returns `None` for a `cid` of 0, which means "no feature".
    pub fn new(cell_id: u64, cid: u64) -> Option<Self> {
        (cid != 0).then_some(Self { cell_id, cid })
    }

    pub fn parse(text: &str) -> Option<Self> {
        let parse_half = |half: &str| u64::from_str_radix(half.strip_prefix("0x")?, 16).ok();
        let (cell_id, cid) = text.split_once(':')?;
        Self::new(parse_half(cell_id)?, parse_half(cid)?)
    }

    /// Decodes a `ChIJ…` place id: a protocol buffer that holds both halves as `fixed64`.
    pub fn from_place_id(place_id: &str) -> Option<Self> {
        let bytes = URL_SAFE_NO_PAD.decode(place_id).ok()?;
        let (cell_id, rest) = bytes
            .strip_prefix(&[0x0A, 0x12, 0x09])?
            .split_first_chunk()?;
        let cid = rest.strip_prefix(&[0x11])?.try_into().ok()?;
        Self::new(u64::from_le_bytes(*cell_id), u64::from_le_bytes(cid))
    }

    /// A position within about 10 km of the place. It selects among places with the same name and
    /// must never be used as the pin.
    pub fn get_position_hint(self) -> Option<Position> {
        let cell = Some(CellID(self.cell_id)).filter(CellID::is_valid)?;
        let center = LatLng::from(cell);
        Position::new(center.lat.deg(), center.lng.deg())
    }
}

impl fmt::Display for FeatureId {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{:#x}:{:#x}", self.cell_id, self.cid)
    }
}
