//! Text inputs with length limits. Lengths are counted in Unicode scalar values after trimming.

use serde::Deserialize;
use utoipa::ToSchema;

/// Defines a trimmed string type whose length is between two limits, inclusive.
#[macro_export]
macro_rules! define_text_type {
    ($name:ident, $min_length:tt, $max_length:tt) => {
        #[derive(Clone, Debug, PartialEq, Eq, serde::Deserialize, utoipa::ToSchema)]
        #[serde(try_from = "String")]
        #[schema(value_type = String, min_length = $min_length, max_length = $max_length)]
        pub struct $name(String);

        impl $name {
            pub const MAX_LENGTH: usize = $max_length;

            pub fn as_str(&self) -> &str {
                &self.0
            }

            /// `None` for the empty string, which optional columns store as NULL.
            pub fn as_non_empty_str(&self) -> Option<&str> {
                Some(self.as_str()).filter(|text| !text.is_empty())
            }
        }

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                $crate::models::text::validate_text(&text, $min_length, $max_length).map(Self)
            }
        }
    };
}

define_text_type!(DisplayName, 1, 50);
define_text_type!(Bio, 0, 300);
define_text_type!(MapTitle, 1, 80);
define_text_type!(MapDescription, 0, 500);
define_text_type!(PlaceName, 1, 200);
define_text_type!(Address, 0, 500);
define_text_type!(Note, 0, 1000);
define_text_type!(DiscountText, 0, 60);

pub const MAX_URL_LENGTH: usize = 2048;

/// Returns the trimmed text. The error completes a sentence that starts with the field's name.
pub fn validate_text(text: &str, min_length: usize, max_length: usize) -> Result<String, String> {
    let text = text.trim();
    let length = text.chars().count();
    if !(min_length..=max_length).contains(&length) {
        return Err(format!(
            "must be {min_length} to {max_length} characters, got {length}"
        ));
    }
    if text.contains('\0') {
        return Err("must not contain the NUL character".to_owned());
    }
    Ok(text.to_owned())
}

/// An https URL without credentials, which could disguise its host.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, max_length = 2048)]
pub struct BookingUrl(String);

impl BookingUrl {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for BookingUrl {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let url = url::Url::parse(&validate_text(&text, 1, MAX_URL_LENGTH)?)
            .ok()
            .filter(|url| url.scheme() == "https")
            .ok_or("must be an https URL")?;
        if !url.username().is_empty() || url.password().is_some() {
            return Err("must not contain a user name or password".to_owned());
        }
        validate_text(url.as_str(), 1, MAX_URL_LENGTH).map(Self)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn counts_scalar_values_and_not_bytes() {
        assert!(MapTitle::try_from("ש".repeat(80)).is_ok());
        assert!(MapTitle::try_from("😀".repeat(80)).is_ok());
    }

    #[test]
    fn names_the_limit_and_the_actual_length() {
        let error = MapTitle::try_from("a".repeat(81)).unwrap_err();
        assert_eq!(error, "must be 1 to 80 characters, got 81");
    }

    #[test]
    fn treats_white_space_as_empty() {
        assert!(MapTitle::try_from(" \n ".to_owned()).is_err());
    }

    #[test]
    fn rejects_nul() {
        assert!(Note::try_from("a\0b".to_owned()).is_err());
    }

    #[test]
    fn rejects_booking_urls_that_are_not_plain_https() {
        for url in [
            "http://example.com",
            "javascript:alert(1)",
            "https://bank.com@example.com",
        ] {
            assert!(BookingUrl::try_from(url.to_owned()).is_err(), "{url}");
        }
    }
}
