use std::net::TcpListener;
use std::path::PathBuf;

use clap::Parser;
use fondmap_dev::local_s3::LocalS3;
use fondmap_dev::mail_sink::MailSink;
use serde_json::json;

/// The S3 server and the mail sink in a process of their own, which outlives the API processes
/// that the fault tests kill. It prints their URLs as one line of JSON.
#[derive(Parser)]
struct Arguments {
    /// Holds the S3 objects.
    data_directory: PathBuf,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let s3 = LocalS3::start(&Arguments::parse().data_directory).await?;
    let mail_sink = MailSink::start(|_| {}).await?;
    let listener = TcpListener::bind("127.0.0.1:0")?;
    let urls = json!({
        "s3Url": s3.endpoint,
        "smtpUrl": mail_sink.smtp_url(),
        "mailUrl": format!("http://{}", listener.local_addr()?),
    });
    println!("{urls}");
    Ok(mail_sink.serve_http(listener)?.await?)
}
