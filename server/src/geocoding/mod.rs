//! Turns text into positions and positions into text, from the gazetteer and creators' places.

mod detect;
mod import;
mod locate;
mod reverse;
mod suggest;

pub use detect::{Detection, LocationTag, detect_places};
pub use fondmap_search::Point;
pub use import::{ImportMode, ImportProgress, ImportSummary, import_gazetteer};
pub use locate::{PlaceQuery, locate_places};
pub use reverse::list_pin_locations;
pub use suggest::suggest_locations;

pub use crate::models::geocoding::LocatedPlace;
