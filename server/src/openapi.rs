//! Builds `openapi.json` from the handlers' annotations.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ApiError;
use crate::events::LiveEvent;
use crate::models::media::MediaVariant;
use crate::routes;

// Schemas that no request body or reply refers to are listed here.
#[derive(OpenApi)]
#[openapi(
    info(title = "Fondmap API", description = "Travel maps made by people."),
    components(schemas(ApiError, LiveEvent, MediaVariant)),
    security((), ("session" = []))
)]
struct ApiDocument;

pub fn render_document() -> serde_json::Result<String> {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(routes::configure)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses
                .entry("default".to_owned())
                .or_insert(error_response.clone().into());
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}
