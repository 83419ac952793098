//! An SMTP server that keeps messages in memory instead of delivering them.

use std::io;
use std::net::{Ipv4Addr, SocketAddr};
use std::sync::atomic::{AtomicBool, AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};

use actix_web::dev::Server;
use actix_web::{App, HttpResponse, HttpServer, web};
use mail_parser::MessageParser;
use serde::{Deserialize, Serialize};
use tokio::io::{AsyncBufRead, AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Debug, Serialize)]
pub struct Message {
    pub to: String,
    pub subject: String,
    pub text: String,
}

#[derive(Deserialize)]
struct MessageFilter {
    to: Option<String>,
}

struct Inbox {
    messages: Mutex<Vec<Message>>,
    is_available: AtomicBool,
    refusal_count: AtomicUsize,
    on_message: Box<dyn Fn(&Message) + Send + Sync>,
}

#[derive(Clone)]
pub struct MailSink {
    smtp_address: SocketAddr,
    inbox: Arc<Inbox>,
}

impl MailSink {
    /// Listens for SMTP on a free loopback port and calls `on_message` for each message.
    pub async fn start(on_message: impl Fn(&Message) + Send + Sync + 'static) -> io::Result<Self> {
        let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await?;
        let inbox = Arc::new(Inbox {
            messages: Mutex::default(),
            is_available: AtomicBool::new(true),
            refusal_count: AtomicUsize::new(0),
            on_message: Box::new(on_message),
        });
        let sink = Self {
            smtp_address: listener.local_addr()?,
            inbox: inbox.clone(),
        };
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, inbox.clone()));
            }
        });
        Ok(sink)
    }

    /// The value for the server's `SMTP_URL`.
    pub fn smtp_url(&self) -> String {
        format!("smtp://{}", self.smtp_address)
    }

    /// Messages to `recipient`, or to anyone when it is `None`, newest first.
    pub fn list_messages(&self, recipient: Option<&str>) -> Vec<Message> {
        let recipient = recipient.map(str::to_lowercase);
        let messages = self.inbox.messages.lock().expect("inbox lock is poisoned");
        messages
            .iter()
            .rev()
            .filter(|message| recipient.as_ref().is_none_or(|to| *to == message.to))
            .cloned()
            .collect()
    }

    /// While `is_available` is false, every message is refused with a temporary error.
    pub fn set_available(&self, is_available: bool) {
        self.inbox
            .is_available
            .store(is_available, Ordering::SeqCst);
    }

    /// The number of messages refused while unavailable.
    pub fn refusal_count(&self) -> usize {
        self.inbox.refusal_count.load(Ordering::SeqCst)
    }

    /// Binds `GET /messages?to=ADDRESS`. The caller must spawn or await the returned server.
    pub fn serve_http(&self, listener: std::net::TcpListener) -> io::Result<Server> {
        let sink = web::Data::new(self.clone());
        let server = HttpServer::new(move || {
            App::new()
                .app_data(sink.clone())
                .route("/messages", web::get().to(get_messages))
        });
        Ok(server.workers(1).disable_signals().listen(listener)?.run())
    }
}

async fn get_messages(
    sink: web::Data<MailSink>,
    filter: web::Query<MessageFilter>,
) -> HttpResponse {
    HttpResponse::Ok().json(sink.list_messages(filter.to.as_deref()))
}

async fn serve_connection(stream: TcpStream, inbox: Arc<Inbox>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut reader = BufReader::new(reader);
    writer.write_all(b"220 localhost ESMTP\r\n").await?;
    loop {
        let mut line = String::new();
        if reader.read_line(&mut line).await? == 0 {
            return Ok(());
        }
        let verb = line.get(..4).unwrap_or_default().to_ascii_uppercase();
        let reply = match verb.as_str() {
            "MAIL" if !inbox.is_available.load(Ordering::SeqCst) => {
                inbox.refusal_count.fetch_add(1, Ordering::SeqCst);
                "451 service unavailable\r\n"
            }
            "DATA" => {
                writer.write_all(b"354 end with a single dot\r\n").await?;
                let message = parse_message(&read_data(&mut reader).await?)
                    .ok_or_else(|| io::Error::other("message has no recipient or text body"))?;
                (inbox.on_message)(&message);
                let mut messages = inbox.messages.lock().expect("inbox lock is poisoned");
                messages.push(message);
                "250 OK\r\n"
            }
            "QUIT" => return writer.write_all(b"221 closing\r\n").await,
            _ => "250 OK\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
}

/// Reads the payload of a DATA command and removes dot-stuffing (RFC 5321, section 4.5.2).
async fn read_data(reader: &mut (impl AsyncBufRead + Unpin)) -> io::Result<String> {
    let mut data = String::new();
    loop {
        let mut line = String::new();
        if reader.read_line(&mut line).await? == 0 {
            return Err(io::ErrorKind::UnexpectedEof.into());
        }
        if line == ".\r\n" {
            return Ok(data);
        }
        data.push_str(line.strip_prefix('.').unwrap_or(&line));
    }
}

fn parse_message(data: &str) -> Option<Message> {
    let message = MessageParser::default().parse(data)?;
    Some(Message {
        to: message.to()?.first()?.address()?.to_lowercase(),
        subject: message.subject().unwrap_or_default().to_owned(),
        text: message.body_text(0)?.into_owned(),
    })
}
