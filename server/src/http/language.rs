//! The language that a request asks for.

use actix_web::http::header::AcceptLanguage;
use actix_web::{HttpMessage, HttpRequest};

use crate::models::user::Language;

/// The highest-ranked supported language in `Accept-Language`. `iw` is Hebrew's former code.
pub fn find_preferred_language(request: &HttpRequest) -> Option<Language> {
    let preferences = request.get_header::<AcceptLanguage>()?.ranked();
    preferences
        .iter()
        .find_map(|preference| match preference.item()?.primary_language() {
            "en" => Some(Language::En),
            "he" | "iw" => Some(Language::He),
            _ => None,
        })
}
