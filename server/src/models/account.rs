use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::models::user::UserSummary;

const MAX_EMAIL_LENGTH: usize = 254;

/// A trimmed, lower-case address that SMTP accepts.
#[derive(Clone, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email, max_length = 254)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let text = trim_pasted_text(&text).to_lowercase();
        let is_valid = text.len() <= MAX_EMAIL_LENGTH
            && !text.contains(|character: char| character.is_control() || character == '"')
            && text
                .parse::<lettre::Address>()
                .is_ok_and(|address| address.domain().contains('.'));
        is_valid
            .then_some(Self(text))
            .ok_or("must be an email address")
    }
}

/// Text copied from a right-to-left message can carry invisible direction marks at its ends.
fn trim_pasted_text(text: &str) -> &str {
    text.trim_matches(|character: char| {
        character.is_whitespace()
            || matches!(character, '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
    })
}

/// Six digits. Spaces between them are ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "492817")]
pub struct MailCode(String);

impl MailCode {
    pub fn generate() -> Self {
        Self(format!("{:06}", rand::random_range(0..1_000_000)))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for MailCode {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let digits: String = trim_pasted_text(&text).split_whitespace().collect();
        let is_valid = digits.len() == 6 && digits.bytes().all(|byte| byte.is_ascii_digit());
        is_valid.then_some(Self(digits)).ok_or("must be 6 digits")
    }
}

/// A code is valid only for the purpose that its message names.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    SignIn,
    DeleteAccount,
}

/// A password that a user chooses. It is not trimmed.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, min_length = 8, max_length = 128)]
pub struct NewPassword(String);

impl NewPassword {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for NewPassword {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.chars().count() {
            8..=128 => Ok(Self(text)),
            length => Err(format!("must be 8 to 128 characters, got {length}")),
        }
    }
}

/// The signed-in user's own view of their account.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    #[serde(flatten)]
    pub user: UserSummary,
    pub email: String,
    #[schema(required)]
    pub bio: Option<String>,
    pub is_creator: bool,
    pub has_password: bool,
    #[schema(required)]
    pub terms_accepted_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_a_pasted_address() {
        let address = EmailAddress::try_from("\u{200F} Noa@Example.COM\n".to_owned()).unwrap();
        assert_eq!(address.as_str(), "noa@example.com");
    }

    #[test]
    fn rejects_text_that_is_not_one_address() {
        let texts = [
            "",
            "noa",
            "noa@example",
            "a@example.com, b@example.com",
            "a@b.com\r\nBcc: c",
        ];
        for text in texts {
            assert!(EmailAddress::try_from(text.to_owned()).is_err(), "{text}");
        }
    }

    #[test]
    fn accepts_a_code_with_spaces() {
        assert_eq!(
            MailCode::try_from(" 012 345 ".to_owned()).unwrap().as_str(),
            "012345"
        );
    }
}
