use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, get, post, web};
use askama::Template;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db::{accounts, mail_codes};
use crate::error::{ApiError, ApiResult};
use crate::http::html_response::build_html_response;

use crate::http::language::select_page_language;
use crate::models::account::{CodePurpose, EmailAddress, MailCode};
use crate::models::user::Language;
use crate::pages::account_deletion::{DeletionPage, DeletionStep};
use crate::pages::text::get_text;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_deletion_page)
        .service(submit_deletion_form);
}

/// Without `code` the form asks for one; with it, it deletes the account.
#[derive(Default, Deserialize, ToSchema)]
#[serde(default)]
struct DeletionForm {
    email: String,
    code: Option<String>,
}

/// Shows the web page that deletes an account with a mailed code.
#[utoipa::path(responses((status = 200, description = "The form", content_type = "text/html")))]
#[get("/account/delete")]
async fn get_deletion_page(
    state: web::Data<AppState>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let language = select_page_language(&request);
    render_page(&state, language, DeletionStep::EnterEmail, "", None)
}

/// Handles a step of the deletion page.
#[utoipa::path(
    request_body(content = DeletionForm, content_type = "application/x-www-form-urlencoded"),
    responses(
        (status = 200, description = "The next step", content_type = "text/html"),
        (status = "default", description = "The same step with its error, or a refused request",
            content(("text/html"), (ApiError = "application/json"))),
    )
)]
#[post("/account/delete")]
async fn submit_deletion_form(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Bytes,
) -> ApiResult<HttpResponse> {
    let language = select_page_language(&request);
    let form: DeletionForm = serde_urlencoded::from_bytes(&body).unwrap_or_default();
    let current_step = match form.code {
        Some(_) => DeletionStep::EnterCode,
        None => DeletionStep::EnterEmail,
    };
    match process_form(&state, &form, language).await {
        Ok(next_step) => render_page(&state, language, next_step, &form.email, None),
        Err(error) => render_page(&state, language, current_step, &form.email, Some(error)),
    }
}

async fn process_form(
    state: &AppState,
    form: &DeletionForm,
    language: Language,
) -> ApiResult<DeletionStep> {
    let purpose = CodePurpose::DeleteAccount;
    let email = EmailAddress::try_from(form.email.clone())
        .map_err(|requirement| ApiError::invalid_field("email", requirement))?;
    let Some(code) = form.code.clone() else {
        mail_codes::request_code(state, &email, purpose, Some(language)).await?;
        return Ok(DeletionStep::EnterCode);
    };
    let code = MailCode::try_from(code)
        .map_err(|requirement| ApiError::invalid_field("code", requirement))?;

    let (mut transaction, _) = mail_codes::consume_code(state, &email, purpose, &code).await?;
    let next_step = match accounts::find_credentials(&mut *transaction, &email).await? {
        Some(credentials) => {
            accounts::delete_account(&mut transaction, credentials.user_id).await?;
            DeletionStep::Deleted
        }
        // The code has proved that the address is the caller's, so this reveals nothing.
        None => DeletionStep::NoAccount,
    };
    transaction.commit().await?;
    Ok(next_step)
}

fn render_page(
    state: &AppState,
    language: Language,
    step: DeletionStep,
    email: &str,
    error: Option<ApiError>,
) -> ApiResult<HttpResponse> {
    let page = DeletionPage {
        text: get_text(language),
        config: &state.config.pages,
        step,
        email,
        error_code: error.as_ref().map(|error| error.code),
    };
    let status = error.map_or(StatusCode::OK, |error| error.status);
    let html = page.render().map_err(ApiError::internal)?;
    Ok(build_html_response(state, status, html, "noindex"))
}
