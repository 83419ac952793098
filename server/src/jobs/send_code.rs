//! Generates a code and mails it in the user's language.

use askama::Template;
use uuid::Uuid;

use crate::clients::mailer::Mail;
use crate::db::mail_codes::{self, CODE_LIFETIME_MINUTES};
use crate::models::account::{CodePurpose, MailCode};
use crate::models::user::Language;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "code_mail.html")]
struct CodeMail<'a> {
    is_hebrew: bool,
    title: &'static str,
    code: &'a str,
    expiry: String,
    warning: &'static str,
}

pub async fn send_code(state: &AppState, request_id: Uuid) -> anyhow::Result<()> {
    let code = MailCode::generate();
    let Some(request) = mail_codes::store_code(state, request_id, &code).await? else {
        return Ok(());
    };
    let mail = compose_mail(request.purpose, request.language, &code)?;
    let result = state.mailer.send_mail(&request.email, mail).await;
    mail_codes::record_delivery(&state.pool, request_id, result.is_ok()).await?;
    result
}

fn compose_mail(purpose: CodePurpose, language: Language, code: &MailCode) -> askama::Result<Mail> {
    let title = match (purpose, language) {
        (CodePurpose::SignIn, Language::En) => "Your Fondmap sign-in code",
        (CodePurpose::SignIn, Language::He) => "קוד הכניסה שלך ל־Fondmap",
        (CodePurpose::DeleteAccount, Language::En) => "Your code to delete your Fondmap account",
        (CodePurpose::DeleteAccount, Language::He) => "הקוד למחיקת החשבון שלך ב־Fondmap",
    };
    let (expiry, warning) = match language {
        Language::En => (
            format!("It works once and expires in {CODE_LIFETIME_MINUTES} minutes."),
            "Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.",
        ),
        Language::He => (
            format!("הקוד חד־פעמי ותקף ל־{CODE_LIFETIME_MINUTES} דקות."),
            "אין למסור אותו לאף אחד. אם לא ביקשת קוד, אפשר להתעלם מההודעה.",
        ),
    };
    let code = code.as_str();
    Ok(Mail {
        subject: format!("{title}: {code}"),
        text: format!("{title}:\n\n{code}\n\n{expiry}\n{warning}\n"),
        html: CodeMail {
            is_hebrew: language == Language::He,
            title,
            code,
            expiry,
            warning,
        }
        .render()?,
    })
}
