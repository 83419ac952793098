//! The server's configuration for development and tests.

use fondmap_server::config::Variables;

use crate::local_s3::{self, LocalS3};
use crate::mail_sink::MailSink;

const SECRET_KEY: &str = "development-key-0123456789-not-for-release";

/// Every variable that the server requires, pointing at local stand-ins.
pub fn build_variables(
    database_url: &str,
    public_url: &str,
    s3: &LocalS3,
    mail: &MailSink,
) -> Variables {
    let mut variables = Variables::default();
    variables
        .set("DATABASE_URL", database_url)
        .set("PUBLIC_URL", public_url)
        .set("SECRET_KEY", SECRET_KEY)
        .set("CORS_ORIGINS", "*")
        // Tests and benchmarks send all their requests from one address and a few accounts.
        .set("RATE_LIMIT_POINTS", 10_000_000)
        .set("USER_EDIT_LIMIT", 10_000_000)
        .set("USER_UPLOAD_LIMIT", 10_000_000)
        .set("SMTP_URL", mail.smtp_url())
        .set("MAIL_FROM", "Fondmap <hello@fondmap.test>")
        .set("S3_ENDPOINT", &s3.endpoint)
        .set("S3_REGION", "local")
        .set("S3_BUCKET", local_s3::BUCKET)
        .set("S3_ACCESS_KEY_ID", local_s3::ACCESS_KEY_ID)
        .set("S3_SECRET_ACCESS_KEY", local_s3::SECRET_ACCESS_KEY);
    variables
}
