use url::Url;

use crate::{FeatureId, Position};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Service {
    GoogleMaps,
    AppleMaps,
    Waze,
    OpenStreetMap,
    /// A `geo:` URI.
    Geo,
    Instagram,
    TikTok,
    YouTube,
}

impl Service {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::GoogleMaps => "google_maps",
            Self::AppleMaps => "apple_maps",
            Self::Waze => "waze",
            Self::OpenStreetMap => "openstreetmap",
            Self::Geo => "geo",
            Self::Instagram => "instagram",
            Self::TikTok => "tiktok",
            Self::YouTube => "youtube",
        }
    }
}

/// What a URL refers to, as far as the URL alone tells.
#[derive(Clone, Debug, PartialEq)]
pub enum Link {
    Place(PlaceLink),
    /// A Google Maps saved list.
    List {
        id: String,
    },
    /// A Google My Maps map.
    CustomMap {
        id: String,
    },
    Post(PostLink),
    /// A Google short link. Only its target tells whether it is a place, a list or a custom map.
    Redirect {
        code: String,
        url: Url,
    },
}

impl Link {
    pub fn get_service(&self) -> Service {
        match self {
            Self::Place(place) => place.service,
            Self::Post(post) => post.service,
            Self::List { .. } | Self::CustomMap { .. } | Self::Redirect { .. } => {
                Service::GoogleMaps
            }
        }
    }
}

#[derive(Clone, Debug, PartialEq)]
pub struct PlaceLink {
    pub service: Service,
    /// The name, often followed by the address.
    pub label: Option<String>,
    pub address: Option<String>,
    pub pin: Option<Position>,
    /// The centre of the sender's map, which can be far from the place.
    pub viewport: Option<Position>,
    pub reference: Option<PlaceReference>,
    /// Whether `label` comes from a web search instead of naming one place on a map.
    pub is_web_search: bool,
}

impl PlaceLink {
    pub(crate) fn new(service: Service) -> Self {
        Self {
            service,
            label: None,
            address: None,
            pin: None,
            viewport: None,
            reference: None,
            is_web_search: false,
        }
    }

    /// Returns `None` when nothing identifies a place.
    pub(crate) fn into_link(self) -> Option<Link> {
        let has_text = self.label.is_some() || self.address.is_some();
        let has_position = self.pin.is_some() || self.viewport.is_some();
        (has_text || has_position || self.reference.is_some()).then_some(Link::Place(self))
    }
}

/// An identifier that the service can look up.
#[derive(Clone, Debug, PartialEq)]
pub enum PlaceReference {
    GoogleFeature(FeatureId),
    GooglePlaceId(String),
    /// An Apple Maps or Waze page, or an OpenStreetMap element, that holds the position.
    Page {
        id: String,
        url: Url,
    },
}

impl PlaceReference {
    pub(crate) fn get_feature_id(&self) -> Option<FeatureId> {
        match self {
            Self::GoogleFeature(feature_id) => Some(*feature_id),
            Self::GooglePlaceId(place_id) => FeatureId::from_place_id(place_id),
            Self::Page { .. } => None,
        }
    }

    /// An identifier that is equal for every link to the same place of `service`.
    pub(crate) fn format_provider_id(&self, service: Service) -> String {
        let id = match self {
            Self::GoogleFeature(feature_id) => feature_id.cid.to_string(),
            Self::GooglePlaceId(place_id) => self
                .get_feature_id()
                .map_or_else(|| place_id.clone(), |feature_id| feature_id.cid.to_string()),
            Self::Page { id, .. } => id.clone(),
        };
        format!("{}:{id}", service.as_str())
    }
}

#[derive(Clone, Debug, PartialEq)]
pub struct PostLink {
    pub service: Service,
    /// The post's id, or the token of `short_url`.
    pub id: String,
    /// Present when the link must be followed to learn the post's id.
    pub short_url: Option<Url>,
}

impl PostLink {
    /// An identifier that is equal for every full link to the same post.
    pub fn format_key(&self) -> String {
        let kind = if self.short_url.is_some() {
            "share"
        } else {
            "post"
        };
        format!("{}:{kind}:{}", self.service.as_str(), self.id)
    }
}
