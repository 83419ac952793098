use actix_web::{put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::models::text::{Bio, DisplayName};
use crate::models::user::Creator;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(become_creator);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreatorInput {
    display_name: DisplayName,
    /// Must not be empty.
    bio: Bio,
    /// Must be true.
    accepts_terms: bool,
}

/// Makes the caller a creator, who may publish maps.
#[utoipa::path(
    request_body = CreatorInput,
    responses((status = 200, description = "The caller's public profile", body = Creator))
)]
#[put("/me/creator")]
async fn become_creator(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(input): ValidJson<CreatorInput>,
) -> ApiResult<web::Json<Creator>> {
    if input.bio.as_str().is_empty() {
        return Err(ApiError::invalid_field("bio", "must not be empty"));
    }
    if !input.accepts_terms {
        return Err(ApiError::invalid_field("acceptsTerms", "must be true"));
    }
    let mut transaction = state.pool.begin().await?;
    db::accounts::become_creator(&mut transaction, user.id, &input.display_name, &input.bio)
        .await?;
    transaction.commit().await?;
    db::users::load_creator(&state, &user.into(), user.id)
        .await
        .map(web::Json)
}
