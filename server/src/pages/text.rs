//! The English and Hebrew text of the web pages.

use crate::models::place::Category;
use crate::models::user::{Creator, Language};

pub fn get_text(language: Language) -> &'static Text {
    match language {
        Language::En => &ENGLISH,
        Language::He => &HEBREW,
    }
}

/// The text for a count of one, and the noun that follows any other count.
struct Plural(&'static str, &'static str);

impl Plural {
    fn format_count(&self, count: i64) -> String {
        if count == 1 {
            self.0.to_owned()
        } else {
            format!("{count} {}", self.1)
        }
    }
}

pub struct Text {
    pub language: Language,
    pub language_code: &'static str,
    pub direction: &'static str,
    pub other_language_code: &'static str,
    pub other_language_name: &'static str,
    pub tagline: &'static str,
    pub open_app: &'static str,
    pub get_ios_app: &'static str,
    pub get_android_app: &'static str,
    pub overview_label: &'static str,
    pub directions: &'static str,
    pub book: &'static str,
    pub commission_notice: &'static str,
    pub found_through: &'static str,
    pub no_places: &'static str,
    pub previous_page: &'static str,
    pub next_page: &'static str,
    pub unavailable_title: &'static str,
    pub unavailable_message: &'static str,
    places: Plural,
    maps: Plural,
    countries: Plural,
    meters: &'static str,
    kilometers: &'static str,
}

impl Text {
    pub fn format_place_count(&self, count: i32) -> String {
        self.places.format_count(count.into())
    }

    pub fn format_creator_counts(&self, creator: &Creator) -> String {
        let country_count = creator.country_codes.len() as i64;
        format!(
            "{} · {}",
            self.maps.format_count(creator.map_count),
            self.countries.format_count(country_count)
        )
    }

    pub fn format_distance(&self, meters: u64) -> String {
        if meters < 1000 {
            format!("{meters} {}", self.meters)
        } else {
            format!("{} {}", meters / 1000, self.kilometers)
        }
    }

    pub fn get_category_name(&self, category: Category) -> &'static str {
        let (english, hebrew) = match category {
            Category::Food => ("Food", "אוכל"),
            Category::Cafe => ("Café", "בית קפה"),
            Category::Bar => ("Bar", "בר"),
            Category::Sight => ("Sight", "אתר"),
            Category::Viewpoint => ("Viewpoint", "תצפית"),
            Category::Nature => ("Nature", "טבע"),
            Category::Beach => ("Beach", "חוף"),
            Category::Stay => ("Stay", "לינה"),
            Category::Culture => ("Culture", "תרבות"),
            Category::Shopping => ("Shopping", "קניות"),
            Category::Activity => ("Activity", "פעילות"),
            Category::Other => ("Place", "מקום"),
        };
        match self.language {
            Language::En => english,
            Language::He => hebrew,
        }
    }
}

const ENGLISH: Text = Text {
    language: Language::En,
    language_code: "en",
    direction: "ltr",
    other_language_code: "he",
    other_language_name: "עברית",
    tagline: "Maps of places that people are fond of",
    open_app: "Open in Fondmap",
    get_ios_app: "Get it for iPhone",
    get_android_app: "Get it for Android",
    overview_label: "Where the places are",
    directions: "Directions",
    book: "Book",
    commission_notice: "The map’s creator may earn a commission.",
    found_through: "Found through",
    no_places: "There are no places on this map yet.",
    previous_page: "Previous",
    next_page: "More places",
    unavailable_title: "Map not available",
    unavailable_message: "The link may be incomplete, or the map is no longer shared. Ask whoever sent it for a new link.",
    places: Plural("1 place", "places"),
    maps: Plural("1 map", "maps"),
    countries: Plural("1 country", "countries"),
    meters: "m",
    kilometers: "km",
};

const HEBREW: Text = Text {
    language: Language::He,
    language_code: "he",
    direction: "rtl",
    other_language_code: "en",
    other_language_name: "English",
    tagline: "מפות של מקומות שאנשים אוהבים",
    open_app: "פתיחה ב־Fondmap",
    get_ios_app: "הורדה לאייפון",
    get_android_app: "הורדה לאנדרואיד",
    overview_label: "איפה נמצאים המקומות",
    directions: "ניווט",
    book: "להזמנה",
    commission_notice: "ייתכן שמי שיצר את המפה יקבל עמלה.",
    found_through: "בהמלצת",
    no_places: "עדיין אין מקומות במפה הזו.",
    previous_page: "הקודמים",
    next_page: "עוד מקומות",
    unavailable_title: "המפה לא זמינה",
    unavailable_message: "אולי הקישור חלקי, או שהמפה כבר לא משותפת. אפשר לבקש קישור חדש ממי ששלח אותו.",
    places: Plural("מקום אחד", "מקומות"),
    maps: Plural("מפה אחת", "מפות"),
    countries: Plural("מדינה אחת", "מדינות"),
    meters: "מ׳",
    kilometers: "ק״מ",
};
