use actix_web::http::header::{
    CACHE_CONTROL, Charset, ContentDisposition, DispositionParam, DispositionType, ExtendedValue,
};
use actix_web::{HttpResponse, get, web};
use fondmap_formats::{ExportFormat, ExportMap, ExportPlace, Position};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidQuery;
use crate::models::place::Place;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(export_map);
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum FormatName {
    Kml,
    Gpx,
    GeoJson,
    Csv,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ExportQuery {
    #[param(inline)]
    format: FormatName,
}

/// Returns the caller's own map as a file.
#[utoipa::path(
    params(ExportQuery),
    responses((status = 200, description = "The file", content(
        (String = "application/vnd.google-earth.kml+xml"),
        (String = "application/gpx+xml"),
        (Object = "application/geo+json"),
        (String = "text/csv"),
    )))
)]
#[get("/maps/{id}/export")]
async fn export_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidQuery(query): ValidQuery<ExportQuery>,
) -> ApiResult<HttpResponse> {
    let viewer = user.into();
    let summary = db::maps::load_map_summary(&state, &viewer, *id).await?;
    if summary.owner_id != user.id {
        return Err(ApiError::not_found("map"));
    }
    let places = db::places::load_map_places(&state, &viewer, *id).await?;

    let format = match query.format {
        FormatName::Kml => ExportFormat::Kml,
        FormatName::Gpx => ExportFormat::Gpx,
        FormatName::GeoJson => ExportFormat::GeoJson,
        FormatName::Csv => ExportFormat::Csv,
    };
    let disposition = build_disposition(&summary.title, format.extension());
    let map = ExportMap {
        title: summary.title,
        description: summary.description,
        places: places.into_iter().map(convert_place).collect(),
    };
    let file = web::block(move || fondmap_formats::export_map(&map, format))
        .await
        .map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok()
        .content_type(format.media_type())
        .insert_header(disposition)
        .insert_header((CACHE_CONTROL, "no-store"))
        .body(file))
}

fn convert_place(place: Place) -> ExportPlace {
    ExportPlace {
        name: place.name,
        note: place.note,
        position: Position {
            lat: place.lat,
            lng: place.lng,
        },
        address: place.address,
        category: Some(place.category.format_name()),
        layer: place.layer,
        booking_url: place.booking_url,
        discount_text: place.discount_text,
    }
}

/// Names the file after the words of `title`, with an ASCII fallback for older clients.
fn build_disposition(title: &str, extension: &str) -> ContentDisposition {
    let mut parameters = vec![DispositionParam::Filename(format!("map.{extension}"))];
    let words: Vec<&str> = title
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    if !words.is_empty() {
        parameters.push(DispositionParam::FilenameExt(ExtendedValue {
            charset: Charset::Ext("UTF-8".to_owned()),
            language_tag: None,
            value: format!("{}.{extension}", words.join(" ")).into_bytes(),
        }));
    }
    ContentDisposition {
        disposition: DispositionType::Attachment,
        parameters,
    }
}
