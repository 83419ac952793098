//! Where a caption says that it is.

use std::ops::Range;

use fondmap_gazetteer::{Entry, get_locality_radius_meters};
use fondmap_search::{Point, list_locality_names};

use crate::caption::{AreaName, Caption};

/// How far beyond a city's own extent a place still counts as in it.
const CITY_MARGIN_METERS: f64 = 10_000.0;
const DAY_TRIP_METERS: f64 = 120_000.0;
/// About 100,000 inhabitants. Smaller towns share their names with too many ordinary words to
/// rule out places elsewhere.
const LARGE_CITY_IMPORTANCE: f32 = 0.71;
/// About 15,000 inhabitants.
const TOWN_IMPORTANCE: f32 = 0.59;
const MAX_CENTER_COUNT: usize = 4;

/// How a place relates to the areas that a caption names, from worst to best.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub(crate) enum Agreement {
    /// The caption is about somewhere else.
    Contradicted,
    Unknown,
    /// In a named country, or a day trip from a named city.
    Region,
    City,
}

pub struct Context<'a> {
    caption: &'a Caption<'a>,
    cities: Vec<(&'a AreaName, Entry)>,
    countries: Vec<(&'a AreaName, &'a str)>,
    /// The position of the post's location tag.
    tag_point: Option<Point>,
    find_country_code: fn(Point) -> Option<&'static str>,
}

impl<'a> Context<'a> {
    /// `cities` holds the localities that have each of the caption's area names, in its order.
    /// `countries` holds pairs of a code and a normalised name without spaces.
    pub fn new(
        caption: &'a Caption,
        cities: Vec<Vec<Entry>>,
        countries: &'a [(String, String)],
        tag_point: Option<Point>,
        find_country_code: fn(Point) -> Option<&'static str>,
    ) -> Self {
        let names = caption.area_names.iter();
        let mut cities: Vec<_> = names
            .clone()
            .zip(cities)
            .flat_map(|(name, entries)| entries.into_iter().map(move |entry| (name, entry)))
            .collect();
        // `York` is not meant in `New York`.
        let ranges: Vec<Range<usize>> = cities.iter().map(|(name, _)| name.range.clone()).collect();
        cities.retain(|(name, _)| {
            !ranges
                .iter()
                .any(|range| *range != name.range && contains_range(range, &name.range))
        });
        cities.sort_by(|(_, first), (_, second)| second.importance.total_cmp(&first.importance));

        let find_country = |name: &'a AreaName| {
            let (code, _) = countries
                .iter()
                .find(|(_, country)| country == name.query.get_whole_name())?;
            Some((name, code.as_str()))
        };
        Self {
            caption,
            cities,
            countries: names.filter_map(find_country).collect(),
            tag_point,
            find_country_code,
        }
    }

    /// Returns the points to search around, most likely first.
    pub fn list_centers(&self) -> Vec<Point> {
        let (confirmed, others): (Vec<Point>, Vec<Point>) = self
            .cities
            .iter()
            .map(|(_, city)| city.point)
            .partition(|point| self.is_in_named_country(*point));
        let mut centers: Vec<Point> = Vec::new();
        for point in self.tag_point.into_iter().chain(confirmed).chain(others) {
            if centers
                .iter()
                .all(|center| center.measure_distance_meters(point) > CITY_MARGIN_METERS)
            {
                centers.push(point);
            }
        }
        centers.truncate(MAX_CENTER_COUNT);
        centers
    }

    /// Compares `entry` with the areas named outside `own_range`, the text that matched it.
    pub(crate) fn get_agreement(&self, entry: &Entry, own_range: &Range<usize>) -> Agreement {
        let is_outside = |name: &AreaName| !contains_range(own_range, &name.range);
        let cities = self
            .cities
            .iter()
            .filter(|(name, _)| is_outside(name))
            .map(|(_, city)| city);
        let excess_meters = cities
            .clone()
            .map(|city| {
                city.point.measure_distance_meters(entry.point)
                    - get_locality_radius_meters(city.importance)
            })
            .chain(
                self.tag_point
                    .map(|point| point.measure_distance_meters(entry.point)),
            )
            .fold(f64::INFINITY, f64::min);
        let localities = list_locality_names(entry.address.as_deref().unwrap_or_default());
        let is_address_named = self
            .caption
            .area_names
            .iter()
            .filter(|name| is_outside(name))
            .any(|name| {
                localities
                    .iter()
                    .any(|locality| locality.replace(' ', "") == name.query.get_whole_name())
            });

        if excess_meters <= CITY_MARGIN_METERS || is_address_named {
            Agreement::City
        } else if excess_meters <= DAY_TRIP_METERS || self.is_in_named_country(entry.point) {
            Agreement::Region
        } else if self.tag_point.is_some()
            || cities
                .clone()
                .any(|city| city.importance >= LARGE_CITY_IMPORTANCE)
        {
            Agreement::Contradicted
        } else {
            Agreement::Unknown
        }
    }

    /// Returns whether the text in `range` is just the name of a city or country.
    /// Neighbourhoods with a longer name do not count, because they are often named after a sight.
    pub(crate) fn is_area(&self, range: &Range<usize>) -> bool {
        let is_city = |(name, city): &(&AreaName, Entry)| {
            name.range == *range
                && (name.query.get_words().len() == 1 || city.importance >= TOWN_IMPORTANCE)
        };
        self.is_country(range) || self.cities.iter().any(is_city)
    }

    pub(crate) fn is_area_word(&self, word: &String) -> bool {
        self.list_area_names()
            .any(|name| name.query.get_words().contains(word))
    }

    pub(crate) fn is_country(&self, range: &Range<usize>) -> bool {
        self.countries.iter().any(|(name, _)| name.range == *range)
    }

    fn list_area_names(&self) -> impl Iterator<Item = &AreaName> {
        self.cities
            .iter()
            .map(|(name, _)| *name)
            .chain(self.countries.iter().map(|(name, _)| *name))
    }

    fn is_in_named_country(&self, point: Point) -> bool {
        self.countries
            .iter()
            .any(|(_, code)| Some(*code) == (self.find_country_code)(point))
    }
}

pub(crate) fn contains_range(outer: &Range<usize>, inner: &Range<usize>) -> bool {
    outer.start <= inner.start && inner.end <= outer.end
}
