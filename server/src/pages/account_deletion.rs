//! The page on which a user deletes their account without the app.

use askama::Template;

use crate::models::user::Language;
use crate::pages::config::PagesConfig;
use crate::pages::text::Text;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum DeletionStep {
    EnterEmail,
    EnterCode,
    Deleted,
    NoAccount,
}

#[derive(Template)]
#[template(path = "account_deletion.html")]
pub struct DeletionPage<'a> {
    pub text: &'static Text,
    pub config: &'a PagesConfig,
    pub step: DeletionStep,
    pub email: &'a str,
    /// The `code` of the error that the last submission got.
    pub error_code: Option<&'static str>,
}

struct DeletionText {
    title: &'static str,
    consequences: &'static str,
    email_label: &'static str,
    send_code: &'static str,
    code_sent: &'static str,
    code_label: &'static str,
    delete: &'static str,
    resend_code: &'static str,
    deleted_title: &'static str,
    deleted_message: &'static str,
    no_account_title: &'static str,
    no_account_message: &'static str,
    invalid_email: &'static str,
    invalid_code: &'static str,
    too_many_attempts: &'static str,
    unexpected_error: &'static str,
}

const ENGLISH: DeletionText = DeletionText {
    title: "Delete your account",
    consequences: "This permanently deletes your profile, maps, photos, videos, comments, saves, \
        visits and any forwards you bought and haven’t used. We keep only store purchase \
        records, with nothing that links them to you.",
    email_label: "The email you sign in with",
    send_code: "Email me a code",
    code_sent: "We sent a 6-digit code to",
    code_label: "Code",
    delete: "Delete my account for good",
    resend_code: "Send a new code",
    deleted_title: "Your account was deleted",
    deleted_message: "It’s already hidden from everyone, and its data will be erased within 30 days.",
    no_account_title: "No account uses this email",
    no_account_message: "There was nothing to delete. You may have signed in with another address.",
    invalid_email: "Enter an email address, like name@example.com.",
    invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
    too_many_attempts: "Too many tries. Wait a while and try again.",
    unexpected_error: "Something went wrong. Please try again in a moment.",
};

const HEBREW: DeletionText = DeletionText {
    title: "מחיקת החשבון",
    consequences: "הפעולה מוחקת לצמיתות את הפרופיל, המפות, התמונות, הסרטונים, התגובות, השמורים, \
        הביקורים וההעברות שנרכשו ולא נוצלו. נשמרות רק רשומות הרכישה בחנות, בלי שום קישור אליך.",
    email_label: "כתובת האימייל של החשבון",
    send_code: "שליחת קוד",
    code_sent: "שלחנו קוד בן 6 ספרות אל",
    code_label: "קוד",
    delete: "מחיקת החשבון לצמיתות",
    resend_code: "שליחת קוד חדש",
    deleted_title: "החשבון נמחק",
    deleted_message: "הוא כבר מוסתר מכולם, והנתונים שלו יימחקו בתוך 30 יום.",
    no_account_title: "אין חשבון עם הכתובת הזו",
    no_account_message: "לא היה מה למחוק. ייתכן שנרשמת עם כתובת אחרת.",
    invalid_email: "יש להזין כתובת אימייל תקינה.",
    invalid_code: "הקוד שגוי או שפג תוקפו. אפשר לבדוק אותו או לשלוח קוד חדש.",
    too_many_attempts: "יותר מדי ניסיונות. כדאי לחכות קצת ולנסות שוב.",
    unexpected_error: "משהו השתבש. אפשר לנסות שוב בעוד רגע.",
};

impl DeletionPage<'_> {
    fn get_labels(&self) -> &'static DeletionText {
        match self.text.language {
            Language::En => &ENGLISH,
            Language::He => &HEBREW,
        }
    }

    fn get_error_message(&self) -> Option<&'static str> {
        let labels = self.get_labels();
        Some(match (self.error_code?, self.step) {
            ("invalid_input", DeletionStep::EnterEmail) => labels.invalid_email,
            ("invalid_input" | "invalid_code", _) => labels.invalid_code,
            ("too_many_codes" | "too_many_attempts", _) => labels.too_many_attempts,
            _ => labels.unexpected_error,
        })
    }
}
