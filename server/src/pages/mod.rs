//! Server-rendered web pages for people without the app. askama escapes every value.

pub mod account_deletion;
pub mod config;
mod overview;
pub mod text;

use askama::Template;

use crate::models::map::MapSummary;
use crate::models::media::Media;
use crate::models::place::Place;
use crate::models::user::Creator;
use config::PagesConfig;
use overview::Overview;
use text::Text;

#[derive(Template)]
#[template(path = "map.html")]
pub struct MapPage<'a> {
    pub text: &'static Text,
    pub config: &'a PagesConfig,
    /// Opens this map in the app.
    pub app_url: String,
    pub page_url: String,
    pub map: MapSummary,
    pub owner: Creator,
    pub country_name: String,
    /// The places of this page only.
    pub places: Vec<Place>,
    /// The index in the map of the first of `places`.
    pub first_index: usize,
    pub page_number: usize,
    pub page_count: usize,
}

#[derive(Template)]
#[template(path = "unavailable.html")]
pub struct UnavailablePage<'a> {
    pub text: &'static Text,
    pub config: &'a PagesConfig,
    pub app_url: String,
}

impl MapPage<'_> {
    fn get_cover(&self) -> Option<&Media> {
        self.map.covers.first()
    }

    /// The text of a link preview.
    fn build_description(&self) -> String {
        self.map.description.clone().unwrap_or_else(|| {
            let place_count = self.text.format_place_count(self.map.place_count);
            format!(
                "{} · {place_count} · {}",
                self.country_name, self.map.owner.display_name
            )
        })
    }

    fn build_initials(&self) -> String {
        let words = self.map.owner.display_name.split_whitespace().take(2);
        words
            .filter_map(|word| word.chars().next())
            .flat_map(char::to_uppercase)
            .collect()
    }

    fn create_overview(&self) -> Option<Overview> {
        let positions: Vec<_> = self
            .places
            .iter()
            .map(|place| (place.lat, place.lng))
            .collect();
        overview::create_overview(&positions)
    }
}

fn get_image_url(media: &Media) -> &str {
    media.poster_url.as_ref().unwrap_or(&media.url)
}

fn get_host(url: &str) -> String {
    let parsed_url = url::Url::parse(url).ok();
    let host = parsed_url
        .as_ref()
        .and_then(url::Url::host_str)
        .unwrap_or_default();
    host.trim_start_matches("www.").to_owned()
}
