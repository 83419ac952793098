//! The server under test.

use std::net::TcpListener;
use std::sync::{Arc, LazyLock};
use std::time::Duration;

use fondmap_dev::local_s3::LocalS3;
use fondmap_dev::mail_sink::MailSink;
use fondmap_dev::variables::build_variables;
use fondmap_server::config::{Config, Variables};
use fondmap_server::jobs::queue::QueuedJob;
use fondmap_server::state::AppState;
use fondmap_server::{jobs, startup, telemetry};
use sqlx::PgPool;
use tempfile::{NamedTempFile, TempDir};
use tokio_util::sync::CancellationToken;

use super::client::ApiClient;
use super::database::TestDatabase;

static LOG_FILE: LazyLock<std::path::PathBuf> = LazyLock::new(|| {
    let log_file = NamedTempFile::new_in(env!("CARGO_TARGET_TMPDIR")).unwrap();
    let (file, path) = log_file.keep().unwrap();
    telemetry::init_logging(Arc::new(file));
    path
});

/// Everything that the servers of this test process have logged so far.
pub fn read_logs() -> String {
    std::fs::read_to_string(&*LOG_FILE).unwrap()
}

/// The external services of a test, which several servers can share.
pub struct TestServices {
    pub s3: LocalS3,
    pub mail: MailSink,
    pub database: TestDatabase,
    _s3_directory: TempDir,
}

/// Serves HTTP until it is dropped. Jobs run only when a test asks for it.
pub struct TestServer {
    pub url: String,
    pub state: Arc<AppState>,
    pub pool: PgPool,
    pub services: Arc<TestServices>,
    pub shutdown: CancellationToken,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(|_| {}, |_| {}).await
    }

    /// Starts a server with changed configuration variables or replaced clients.
    pub async fn start_with(
        configure_variables: impl FnOnce(&mut Variables),
        configure_state: impl FnOnce(&mut AppState),
    ) -> Self {
        LazyLock::force(&LOG_FILE);
        let s3_directory = TempDir::new().unwrap();
        let services = TestServices {
            s3: LocalS3::start(s3_directory.path()).await.unwrap(),
            mail: MailSink::start(|_| {}).await.unwrap(),
            database: TestDatabase::create().await,
            _s3_directory: s3_directory,
        };
        Self::start_on(Arc::new(services), configure_variables, configure_state).await
    }

    /// Starts another server that shares nothing with this one but its external services.
    pub async fn start_peer(&self) -> Self {
        Self::start_on(self.services.clone(), |_| {}, |_| {}).await
    }

    pub async fn start_on(
        services: Arc<TestServices>,
        configure_variables: impl FnOnce(&mut Variables),
        configure_state: impl FnOnce(&mut AppState),
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let mut variables =
            build_variables(&services.database.url, &url, &services.s3, &services.mail);
        variables
            .set("HTTP_WORKER_COUNT", 1)
            .set("DATABASE_POOL_SIZE", 8);
        configure_variables(&mut variables);
        let config = Config::from_variables(&variables).unwrap();
        let mut state = AppState::connect(config).await.unwrap();
        configure_state(&mut state);

        let state = Arc::new(state);
        let shutdown = CancellationToken::new();
        tokio::spawn(
            startup::start_http_server(state.clone(), listener, shutdown.clone()).unwrap(),
        );
        Self {
            url,
            pool: state.pool.clone(),
            state,
            services,
            shutdown,
        }
    }

    /// A client that sends no session token.
    pub fn guest(&self) -> ApiClient {
        ApiClient::new(&self.url, None)
    }

    /// Starts the real apalis workers and the scheduler of recurring jobs.
    pub fn start_workers(&self) {
        tokio::spawn(jobs::worker::run_workers(
            self.state.clone(),
            self.shutdown.clone(),
        ));
    }

    /// Runs the jobs that are due, and the jobs that those enqueue, in this task.
    pub async fn run_due_jobs(&self) {
        while let Some(payload) = sqlx::query_scalar::<_, Vec<u8>>(
            "UPDATE apalis.jobs SET status = 'Done', done_at = now() WHERE id = (
                 SELECT id FROM apalis.jobs WHERE status = 'Pending' AND run_at <= now()
                 ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
             ) RETURNING job",
        )
        .fetch_optional(&self.pool)
        .await
        .unwrap()
        {
            let job: QueuedJob = serde_json::from_slice(&payload).unwrap();
            job.run(&self.state).await.unwrap();
        }
    }

    /// Runs the jobs that are queued now, whatever their delay.
    pub async fn run_delayed_jobs(&self) {
        self.execute_sql("UPDATE apalis.jobs SET run_at = least(run_at, now())")
            .await;
        self.run_due_jobs().await;
    }

    /// Arranges state that no route can produce. `statement` must not hold outside input.
    pub async fn execute_sql(&self, statement: impl Into<String>) {
        sqlx::raw_sql(sqlx::AssertSqlSafe(statement.into()))
            .execute(&self.pool)
            .await
            .unwrap();
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.shutdown.cancel();
        if std::thread::panicking() {
            let logs = read_logs();
            let problems = logs.lines().filter(|line| !line.contains(" INFO "));
            problems.rev().take(5).for_each(|line| eprintln!("{line}"));
        }
    }
}

/// Polls `condition` until it holds, and panics after a minute.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(25)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(60), poll)
        .await
        .expect("condition timed out");
}
