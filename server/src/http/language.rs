//! The language that a request asks for.

use actix_web::http::header::AcceptLanguage;
use actix_web::{HttpMessage, HttpRequest};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::http::input::parse_query;
use crate::models::user::Language;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LanguageQuery {
    /// Overrides `Accept-Language`.
    lang: Option<Language>,
}

pub fn select_page_language(request: &HttpRequest) -> Language {
    let query: LanguageQuery = parse_query(request.query_string()).unwrap_or_default();
    query
        .lang
        .or_else(|| find_preferred_language(request))
        .unwrap_or_default()
}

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
