//! Builds an entry from an object's tags.

use std::sync::LazyLock;

use country_boundaries::{BOUNDARIES_ODBL_60X30, CountryBoundaries, LatLon};
use fondmap_search::{Cell, CellSize, Point, normalize};

use super::categories::{get_category, get_default_population};
use crate::entry::{clean_text, collect_names};
use crate::{Entry, Kind, get_locality_importance};

const NAME_KEYS: [&str; 9] = [
    "name",
    "name:en",
    "name:he",
    "int_name",
    "alt_name",
    "alt_name:en",
    "alt_name:he",
    "short_name",
    "official_name",
];
/// Countries that write the house number before the street.
const NUMBER_FIRST_COUNTRIES: [&str; 16] = [
    "AU", "CA", "FR", "GB", "HK", "IE", "IN", "LU", "MC", "MY", "NZ", "PH", "SG", "TH", "US", "ZA",
];

/// The coarsest raster has the same borders as the others, and is the quickest to parse.
static COUNTRY_BOUNDARIES: LazyLock<CountryBoundaries> = LazyLock::new(|| {
    CountryBoundaries::from_reader(BOUNDARIES_ODBL_60X30).expect("the bundled boundaries are valid")
});

/// Parses the boundaries in the background while the first blocks are decompressed.
pub fn preload_country_boundaries() {
    rayon::spawn(|| {
        LazyLock::force(&COUNTRY_BOUNDARIES);
    });
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ObjectType {
    Node,
    Way,
    Relation,
}

pub struct Tags<'a> {
    pairs: Vec<(&'a str, &'a str)>,
    object_type: ObjectType,
}

impl<'a> Tags<'a> {
    pub fn new(pairs: impl Iterator<Item = (&'a str, &'a str)>, object_type: ObjectType) -> Self {
        Self {
            pairs: pairs.collect(),
            object_type,
        }
    }

    pub fn is_empty(&self) -> bool {
        self.pairs.is_empty()
    }

    /// Returns `None` for an object that does not belong in the gazetteer.
    pub fn get_kind(&self) -> Option<Kind> {
        if self.list_names().next().is_none() {
            return self.get_street_and_number().map(|_| Kind::Address);
        }
        // Routes and administrative borders extend far beyond an extract, so the part inside it
        // says nothing about their position. Their cities and regions have nodes of their own.
        let is_area = matches!(
            self.get("type"),
            Some("multipolygon" | "site" | "building" | "boundary")
        );
        if (self.object_type == ObjectType::Relation && !is_area)
            || matches!(
                self.get("boundary"),
                Some("administrative" | "postal_code" | "political" | "timezone" | "maritime")
            )
        {
            return None;
        }
        let has_any = |keys: &[&str]| {
            self.object_type == ObjectType::Way && keys.iter().any(|key| self.get(key).is_some())
        };
        if self.get("place").and_then(get_default_population).is_some() {
            Some(Kind::Locality)
        } else if self.get_category().is_some() {
            Some(Kind::Venue)
        } else if has_any(&["highway", "waterway"]) {
            Some(Kind::Street)
        } else if has_any(&["power", "route"])
            || (has_any(&["railway"]) && self.get("railway") != Some("station"))
        {
            None
        } else {
            Some(Kind::Feature)
        }
    }

    pub fn build_entry(&self, osm_id: i64, point: Point) -> Option<Entry> {
        let kind = self.get_kind()?;
        let street_address = self.format_street_address(point);
        let names = match kind {
            Kind::Address => collect_names(street_address.as_deref()),
            _ => collect_names(self.list_names()),
        };
        let name = names.first()?;
        let id = match (kind, self.object_type) {
            (Kind::Street, _) => {
                let district = Cell::from_point(point, CellSize::District);
                format!("osm:street/{}{district}", normalize(name))
            }
            (_, ObjectType::Node) => format!("osm:node/{osm_id}"),
            (_, ObjectType::Way) => format!("osm:way/{osm_id}"),
            (_, ObjectType::Relation) => format!("osm:relation/{osm_id}"),
        };
        let address_parts: Vec<&str> = [street_address.as_deref(), self.get("addr:city")]
            .into_iter()
            .flatten()
            .collect();
        Some(Entry {
            id,
            kind,
            names,
            address: (!address_parts.is_empty()).then(|| clean_text(&address_parts.join(", "))),
            category: self
                .get_category()
                .filter(|_| kind == Kind::Venue)
                .map(str::to_owned),
            point,
            importance: self.get_importance(kind),
        })
    }

    fn get(&self, key: &str) -> Option<&'a str> {
        let (_, value) = self.pairs.iter().find(|(pair_key, _)| *pair_key == key)?;
        Some(*value)
    }

    fn list_names(&self) -> impl Iterator<Item = &'a str> {
        NAME_KEYS
            .iter()
            .filter_map(|key| self.get(key))
            .flat_map(|value| value.split(';'))
    }

    fn get_category(&self) -> Option<&'static str> {
        // A café in a historic building is a café, whatever the order of its tags.
        [
            "amenity", "tourism", "shop", "leisure", "historic", "natural", "waterway", "craft",
            "man_made", "place", "boundary",
        ]
        .iter()
        .find_map(|key| get_category(key, self.get(key)?))
    }

    fn get_street_and_number(&self) -> Option<(&'a str, &'a str)> {
        let street = self.get("addr:street").or_else(|| self.get("addr:place"))?;
        Some((street, self.get("addr:housenumber")?))
    }

    fn format_street_address(&self, point: Point) -> Option<String> {
        let Some((street, number)) = self.get_street_and_number() else {
            return self.get("addr:street").map(str::to_owned);
        };
        let country_codes = COUNTRY_BOUNDARIES.ids(LatLon::new(point.lat, point.lng).ok()?);
        Some(
            if country_codes
                .iter()
                .any(|code| NUMBER_FIRST_COUNTRIES.contains(code))
            {
                format!("{number} {street}")
            } else {
                format!("{street} {number}")
            },
        )
    }

    fn get_importance(&self, kind: Kind) -> f32 {
        let is_notable = self
            .get("wikidata")
            .or_else(|| self.get("wikipedia"))
            .is_some();
        match kind {
            Kind::Locality => {
                let population = self.get("population").and_then(|text| text.parse().ok());
                let default = self.get("place").and_then(get_default_population);
                get_locality_importance(population.or(default).unwrap_or(0))
            }
            Kind::Venue if is_notable => 0.4,
            Kind::Feature if is_notable => 0.3,
            Kind::Venue => 0.15,
            Kind::Street => 0.1,
            Kind::Feature | Kind::Address => 0.0,
        }
    }
}
