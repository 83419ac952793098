/// Returns the place category of an OpenStreetMap tag, or `None` if it does not mark a venue.
pub fn get_category(key: &str, value: &str) -> Option<&'static str> {
    Some(match (key, value) {
        ("amenity", "restaurant" | "fast_food" | "food_court" | "ice_cream")
        | ("shop", "deli" | "ice_cream") => "food",
        ("amenity", "cafe")
        | ("shop", "bakery" | "pastry" | "coffee" | "tea" | "confectionery") => "cafe",
        ("amenity", "bar" | "pub" | "biergarten" | "nightclub")
        | ("craft", "brewery" | "winery" | "distillery") => "bar",
        ("tourism", "viewpoint") => "viewpoint",
        (
            "tourism",
            "hotel" | "hostel" | "guest_house" | "apartment" | "motel" | "chalet" | "camp_site"
            | "alpine_hut" | "wilderness_hut",
        ) => "stay",
        ("tourism", "museum" | "gallery" | "artwork")
        | (
            "amenity",
            "theatre" | "cinema" | "arts_centre" | "library" | "music_venue" | "planetarium",
        ) => "culture",
        ("tourism", "zoo" | "aquarium" | "theme_park") | ("amenity", "casino" | "public_bath") => {
            "activity"
        }
        ("tourism", "attraction")
        | ("amenity", "place_of_worship" | "monastery" | "fountain")
        | ("man_made", "lighthouse" | "bridge" | "tower")
        | ("place", "square")
        | ("historic", _) => "sight",
        ("natural", "beach") | ("leisure", "beach_resort") => "beach",
        ("natural", "coastline") => return None,
        ("leisure", "park" | "garden" | "nature_reserve")
        | ("boundary", "national_park" | "protected_area")
        | ("waterway", "waterfall")
        | ("natural", _) => "nature",
        ("amenity", "marketplace") | ("shop", _) => "shopping",
        ("leisure", _) => "activity",
        _ => return None,
    })
}

/// Returns a typical population for a value of the `place` tag, or `None` if it is no locality.
pub fn get_default_population(place: &str) -> Option<u64> {
    Some(match place {
        "country" | "state" | "region" | "province" => 1_000_000,
        "city" | "borough" => 100_000,
        "town" | "municipality" => 15_000,
        "suburb" | "island" => 8_000,
        "quarter" | "neighbourhood" => 4_000,
        "village" => 1_000,
        "hamlet" => 100,
        _ => return None,
    })
}
