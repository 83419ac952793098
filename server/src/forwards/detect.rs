//! Takes the names after a caption's pin markers, and its location tag, and locates them.

use sqlx::PgPool;

use crate::geocoding::{LocatedPlace, PlaceQuery, Point, locate_places};

const MAX_NAME_COUNT: usize = 20;

pub struct LocationTag {
    pub name: String,
    pub address: Option<String>,
    pub point: Option<Point>,
}

#[derive(Default)]
pub struct Detection {
    pub candidates: Vec<LocatedPlace>,
    pub unresolved: Vec<String>,
}

pub async fn detect_places(
    pool: &PgPool,
    caption: &str,
    tag: Option<&LocationTag>,
) -> sqlx::Result<Detection> {
    let tag_query = tag.map(|tag| PlaceQuery {
        name: tag.name.clone(),
        address: tag.address.clone(),
        near: tag.point,
    });
    let names = caption
        .split('📍')
        .skip(1)
        .filter_map(|text| text.split(['\n', '#']).next())
        .map(str::trim);
    let name_queries = names
        .filter(|name| !name.is_empty())
        .map(|name| PlaceQuery {
            name: name.to_owned(),
            ..PlaceQuery::default()
        });
    let queries: Vec<PlaceQuery> = tag_query
        .into_iter()
        .chain(name_queries)
        .take(MAX_NAME_COUNT)
        .collect();
    let mut detection = Detection::default();
    for (query, place) in queries.iter().zip(locate_places(pool, &queries).await?) {
        match place {
            Some(place) => detection.candidates.push(place),
            None => detection.unresolved.push(query.name.clone()),
        }
    }
    Ok(detection)
}
