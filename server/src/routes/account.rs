use actix_web::http::StatusCode;
use actix_web::http::header::{CacheControl, CacheDirective, ContentDisposition};
use actix_web::{HttpResponse, delete, get, patch, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db::{account_export, accounts, mail_codes};
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::models::account::{Account, CodePurpose, EmailAddress, MailCode, NewPassword};
use crate::models::text::{Bio, DisplayName};
use crate::models::viewer::CurrentUser;
use crate::passwords::hash_password;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_profile)
        .service(delete_account)
        .service(accept_terms)
        .service(set_password)
        .service(export_account);
}

/// An absent field keeps its value. An empty `bio` removes it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileUpdate {
    display_name: Option<DisplayName>,
    bio: Option<Bio>,
}

#[derive(Deserialize, ToSchema)]
struct PasswordUpdate {
    password: NewPassword,
    /// A code that `POST /auth/codes` mailed to the account's address.
    code: MailCode,
}

/// Returns the caller's account.
#[utoipa::path(responses((status = 200, description = "The account", body = Account)))]
#[get("/me")]
async fn get_account(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<Account>> {
    Ok(web::Json(accounts::get_account(&state, user.id).await?))
}

/// Changes the caller's name or bio.
#[utoipa::path(
    request_body = ProfileUpdate,
    responses((status = 200, description = "The account", body = Account))
)]
#[patch("/me")]
async fn update_profile(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(update): ValidJson<ProfileUpdate>,
) -> ApiResult<web::Json<Account>> {
    let ProfileUpdate { display_name, bio } = update;
    let mut transaction = state.pool.begin().await?;
    accounts::update_profile(
        &mut transaction,
        user.id,
        display_name.as_ref(),
        bio.as_ref(),
    )
    .await?;
    transaction.commit().await?;
    Ok(web::Json(accounts::get_account(&state, user.id).await?))
}

/// Hides the account and all of its content at once. A job then erases them.
#[utoipa::path(responses((status = 204, description = "The account is deleted")))]
#[delete("/me")]
async fn delete_account(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    accounts::delete_account(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Records that the caller accepts the terms of use.
#[utoipa::path(responses((status = 200, description = "The account", body = Account)))]
#[put("/me/terms")]
async fn accept_terms(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<Account>> {
    accounts::accept_terms(&state.pool, user.id).await?;
    Ok(web::Json(accounts::get_account(&state, user.id).await?))
}

/// Sets or replaces the password, and ends the user's other sessions.
///
/// It needs a mailed code, so that a stolen session cannot take over the account. A wrong code is
/// 403 `invalid_code`, because 401 tells a client that its session has ended.
#[utoipa::path(
    request_body = PasswordUpdate,
    responses((status = 200, description = "The account", body = Account))
)]
#[put("/me/password")]
async fn set_password(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(update): ValidJson<PasswordUpdate>,
) -> ApiResult<web::Json<Account>> {
    let account = accounts::get_account(&state, user.id).await?;
    let email = EmailAddress::try_from(account.email).map_err(ApiError::internal)?;
    let (mut transaction, _) =
        mail_codes::consume_code(&state, &email, CodePurpose::SignIn, &update.code)
            .await
            .map_err(|mut error| {
                if error.status == StatusCode::UNAUTHORIZED {
                    error.status = StatusCode::FORBIDDEN;
                }
                error
            })?;
    let password_hash = hash_password(update.password.as_str()).await?;
    accounts::set_password_hash(&mut *transaction, user.id, &password_hash).await?;
    accounts::end_sessions(&mut transaction, user.id, Some(user.session_id)).await?;
    transaction.commit().await?;
    Ok(web::Json(accounts::get_account(&state, user.id).await?))
}

/// Returns everything that the server holds about the caller, as one JSON file.
#[utoipa::path(responses((status = 200, description = "The user's data", body = Object)))]
#[get("/me/export")]
async fn export_account(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    Ok(HttpResponse::Ok()
        .insert_header(ContentDisposition::attachment("fondmap-data.json"))
        .insert_header(CacheControl(vec![CacheDirective::NoStore]))
        .json(account_export::export_account(&state, user).await?))
}
