//! Sends mail through the SMTP server at `SMTP_URL`.

use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::config::Variables;

const SEND_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Clone)]
pub struct MailConfig {
    pub smtp_url: String,
    pub sender: Mailbox,
}

impl MailConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            smtp_url: variables.require("SMTP_URL")?,
            sender: variables.require("MAIL_FROM")?,
        })
    }
}

pub struct Mail {
    pub subject: String,
    pub text: String,
    pub html: String,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: config.sender.clone(),
        })
    }

    pub async fn send_mail(&self, recipient: &str, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(mail.subject)
            .multipart(MultiPart::alternative_plain_html(mail.text, mail.html))?;
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server did not answer")?;
        // A refusal's text can quote the recipient, so only its status is reported.
        result.map(drop).map_err(|error| match error.status() {
            Some(status) => anyhow!("the SMTP server refused the message with status {status}"),
            None => error.into(),
        })
    }
}
