//! Recognises the names of CSV columns, GeoJSON properties and KML extended data.

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub(super) enum Field {
    Name,
    Note,
    Latitude,
    Longitude,
    /// Latitude and longitude in one value, or a well-known text (WKT) geometry.
    Coordinates,
    /// Either coordinates or an address.
    Location,
    Address,
    City,
    Country,
    Link,
    Category,
    Layer,
}

/// A recognised name. Of several keys of one field, the lowest `rank` is preferred.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub(super) struct FieldKey {
    pub field: Field,
    rank: usize,
}

impl From<Field> for FieldKey {
    /// The key of a value that the format itself defines, which outranks every alias.
    fn from(field: Field) -> Self {
        Self { field, rank: 0 }
    }
}

/// Normalised names in order of preference. Google Takeout translates its CSV headers.
#[rustfmt::skip]
const ALIASES: &[(Field, &[&str])] = &[
    (Field::Name, &[
        "name", "title", "placename", "locationname", "businessname", "venuename", "place", "venue",
        "spot", "שם", "שםהמקום", "שםמקום", "כותרת", "מקום", "titel", "titre", "título", "titolo",
        "nom", "nombre", "nome", "naam", "название",
    ]),
    (Field::Note, &[
        "note", "notes", "description", "desc", "details", "comment", "comments", "remarks",
        "הערה", "הערות", "תיאור", "תאור", "תגובה", "notiz", "beschreibung", "kommentar", "nota",
        "notas", "descripción", "descrição", "comentario", "comentário", "commentaire", "заметка",
    ]),
    (Field::Latitude, &[
        "latitude", "lat", "y", "קורוחב", "רוחב", "breitengrad", "latitud", "latitudine",
    ]),
    (Field::Longitude, &[
        "longitude", "lng", "lon", "long", "x", "קואורך", "אורך", "längengrad", "longitud",
        "longitudine",
    ]),
    (Field::Coordinates, &[
        "wkt", "coordinates", "coords", "latlng", "latlon", "latlong", "latitudelongitude", "gps",
        "gpscoordinates", "geometry", "קואורדינטות", "נצ",
    ]),
    (Field::Location, &["location", "מיקום"]),
    (Field::Address, &[
        "address", "fulladdress", "formattedaddress", "streetaddress", "street", "כתובת", "adresse",
        "dirección", "endereço", "morada", "indirizzo", "адрес",
    ]),
    (Field::City, &["city", "town", "עיר", "יישוב", "ישוב"]),
    (Field::Country, &["country", "מדינה", "ארץ"]),
    (Field::Link, &[
        "googlemapsurl", "googlemapslink", "googlemaps", "mapslink", "maplink", "url", "link",
        "bookingurl", "website", "קישור", "כתובתאתר", "כתובתurl", "אתר",
    ]),
    (Field::Category, &["category", "type", "קטגוריה", "סוג"]),
    (Field::Layer, &["layer", "list", "folder", "שכבה", "רשימה"]),
];

/// Removes case, spacing, punctuation and a bracketed suffix, as in `Latitude (deg)`.
pub(super) fn normalize_name(name: &str) -> String {
    name.chars()
        .take_while(|character| !matches!(character, '(' | '[' | '（'))
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

pub(super) fn find_field_key(name: &str) -> Option<FieldKey> {
    let normalized_name = normalize_name(name);
    ALIASES.iter().find_map(|(field, aliases)| {
        let index = aliases.iter().position(|alias| *alias == normalized_name)?;
        Some(FieldKey {
            field: *field,
            rank: index + 1,
        })
    })
}
