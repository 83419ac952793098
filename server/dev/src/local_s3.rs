//! An S3 server on a directory, so that development and tests use the release S3 client.

use std::path::Path;

use anyhow::anyhow;
use hyper_util::rt::{TokioExecutor, TokioIo};
use hyper_util::server::conn::auto::Builder;
use s3s::auth::SimpleAuth;
use s3s::service::{S3Service, S3ServiceBuilder};
use s3s_fs::FileSystem;
use tokio::net::TcpListener;
use tokio::task::{JoinHandle, JoinSet};

pub const BUCKET: &str = "fondmap";
pub const ACCESS_KEY_ID: &str = "local";
pub const SECRET_ACCESS_KEY: &str = "local-secret";

/// Listens on a free loopback port until it is stopped or dropped.
pub struct LocalS3 {
    pub endpoint: String,
    task: JoinHandle<()>,
}

impl LocalS3 {
    pub async fn start(directory: &Path) -> anyhow::Result<Self> {
        tokio::fs::create_dir_all(directory.join(BUCKET)).await?;
        let file_system = FileSystem::new(directory).map_err(|error| anyhow!("{error:?}"))?;
        let mut builder = S3ServiceBuilder::new(file_system);
        builder.set_auth(SimpleAuth::from_single(ACCESS_KEY_ID, SECRET_ACCESS_KEY));
        let listener = TcpListener::bind("127.0.0.1:0").await?;
        Ok(Self {
            endpoint: format!("http://{}", listener.local_addr()?),
            task: tokio::spawn(accept_connections(listener, builder.build())),
        })
    }

    /// Closes the port and every open connection.
    pub fn stop(&self) {
        self.task.abort();
    }
}

impl Drop for LocalS3 {
    fn drop(&mut self) {
        self.stop();
    }
}

async fn accept_connections(listener: TcpListener, service: S3Service) {
    let builder = Builder::new(TokioExecutor::new());
    let mut connections = JoinSet::new();
    while let Ok((socket, _)) = listener.accept().await {
        socket.set_nodelay(true).ok();
        let connection = builder.serve_connection(TokioIo::new(socket), service.clone());
        connections.spawn(connection.into_owned());
        while connections.try_join_next().is_some() {}
    }
}
