use actix_web::{post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::assistant;
use crate::error::ApiResult;
use crate::http::input::ValidJson;
use crate::models::assistant::{AssistantReply, AssistantText};
use crate::models::geo::{Coordinates, Latitude, Longitude};
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(ask_assistant);
}

#[derive(Deserialize, ToSchema)]
struct AssistantRequest {
    text: AssistantText,
    lat: Option<Latitude>,
    lng: Option<Longitude>,
}

/// Finds up to five public places that creators described as the text does, within 25 km of the
/// position if there is one. The position is neither stored nor logged.
#[utoipa::path(
    request_body = AssistantRequest,
    responses((status = 200, description = "The matches", body = AssistantReply))
)]
#[post("/assistant")]
async fn ask_assistant(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidJson(request): ValidJson<AssistantRequest>,
) -> ApiResult<web::Json<AssistantReply>> {
    let position = Coordinates::from_optional_fields(request.lat, request.lng)?;
    let text = request.text.as_str();
    let reply = assistant::answer_request(&state, &viewer, text, position).await?;
    Ok(web::Json(reply))
}
