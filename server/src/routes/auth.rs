use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, delete, post, web};
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::accounts::{self, Credentials};
use crate::db::attempt_limits::{self, PASSWORD_ATTEMPTS};
use crate::db::{mail_codes, sessions, users};
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::http::language::find_preferred_language;
use crate::models::account::{Account, CodePurpose, EmailAddress, MailCode};
use crate::models::text::DisplayName;
use crate::models::user::Language;
use crate::models::viewer::CurrentUser;
use crate::passwords::verify_password;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(request_sign_in_code)
        .service(create_session)
        .service(delete_session);
}

#[derive(Deserialize, ToSchema)]
struct SignInCodeRequest {
    email: EmailAddress,
    /// The language of the mail. Defaults to `Accept-Language`, then to the account's language.
    language: Option<Language>,
}

/// Exactly one of `code` and `password` is required.
#[derive(Deserialize, ToSchema)]
struct SessionRequest {
    email: EmailAddress,
    code: Option<MailCode>,
    password: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Session {
    token: String,
    user: Account,
    /// True when this sign-in created the account, which then has a placeholder name.
    is_new_user: bool,
}

/// Mails a six-digit sign-in code. The reply is the same whether or not the address has an account.
#[utoipa::path(
    request_body = SignInCodeRequest,
    responses((status = 204, description = "The mail is queued"))
)]
#[post("/auth/codes")]
async fn request_sign_in_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    ValidJson(body): ValidJson<SignInCodeRequest>,
) -> ApiResult<HttpResponse> {
    let language = body.language.or_else(|| find_preferred_language(&request));
    mail_codes::request_code(&state, &body.email, CodePurpose::SignIn, language).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Signs in with a mailed code, which creates the account if needed, or with a password.
#[utoipa::path(
    request_body = SessionRequest,
    responses((status = 200, description = "The new session", body = Session))
)]
#[post("/auth/sessions")]
async fn create_session(
    state: web::Data<AppState>,
    ValidJson(body): ValidJson<SessionRequest>,
) -> ApiResult<web::Json<Session>> {
    let session = match (&body.code, &body.password) {
        (Some(code), None) => sign_in_with_code(&state, &body.email, code).await?,
        (None, Some(password)) => sign_in_with_password(&state, &body.email, password).await?,
        _ => {
            return Err(ApiError::invalid_field(
                "code",
                "or password is required, but not both",
            ));
        }
    };
    Ok(web::Json(session))
}

/// Signs out: the request's token stops working at once.
#[utoipa::path(responses((status = 204, description = "The session has ended")))]
#[delete("/auth/sessions/current")]
async fn delete_session(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    accounts::end_session(&mut *state.pool.acquire().await?, user).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn sign_in_with_code(
    state: &AppState,
    email: &EmailAddress,
    code: &MailCode,
) -> ApiResult<Session> {
    let (mut transaction, language) =
        mail_codes::consume_code(state, email, CodePurpose::SignIn, code).await?;
    let Some(credentials) = accounts::find_credentials(&mut *transaction, email).await? else {
        let display_name = create_placeholder_name(language)?;
        let user_id =
            users::insert_user(&mut transaction, email.as_str(), &display_name, language).await?;
        return start_session(state, transaction, user_id, true).await;
    };
    require_active(&credentials)?;
    accounts::set_language(&mut *transaction, credentials.user_id, language).await?;
    start_session(state, transaction, credentials.user_id, false).await
}

async fn sign_in_with_password(
    state: &AppState,
    email: &EmailAddress,
    password: &str,
) -> ApiResult<Session> {
    let invalid_credentials = || {
        let message = "email and password do not match an account";
        ApiError::new(StatusCode::UNAUTHORIZED, "invalid_credentials", message)
    };
    PASSWORD_ATTEMPTS
        .count_attempt(&state.pool, &state.signer, email.as_str())
        .await?;
    let credentials = accounts::find_credentials(&state.pool, email).await?;
    let password_hash = credentials.and_then(|credentials| credentials.password_hash);
    if !verify_password(password, password_hash.clone()).await? {
        return Err(invalid_credentials());
    }
    attempt_limits::reset_limits(&state.pool, &state.signer, email).await?;

    // The password may have changed during the verification, which holds no lock.
    let mut transaction = state.pool.begin().await?;
    let credentials = accounts::find_credentials(&mut *transaction, email)
        .await?
        .filter(|credentials| credentials.password_hash == password_hash)
        .ok_or_else(invalid_credentials)?;
    require_active(&credentials)?;
    start_session(state, transaction, credentials.user_id, false).await
}

async fn start_session(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
    is_new_user: bool,
) -> ApiResult<Session> {
    let token = sessions::create_session(&mut *transaction, &state.signer, user_id).await?;
    transaction.commit().await?;
    Ok(Session {
        token,
        user: accounts::get_account(state, user_id).await?,
        is_new_user,
    })
}

fn require_active(credentials: &Credentials) -> ApiResult<()> {
    if credentials.is_active {
        return Ok(());
    }
    Err(ApiError::forbidden(
        "account_suspended",
        "the account is suspended",
    ))
}

/// Other users see the name, so it is never derived from the address.
fn create_placeholder_name(language: Language) -> ApiResult<DisplayName> {
    let name = match language {
        Language::En => "Traveller",
        Language::He => "מטייל/ת",
    };
    DisplayName::try_from(name.to_owned()).map_err(ApiError::internal)
}
