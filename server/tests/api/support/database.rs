//! A database for one test, copied from a migrated template.

use std::hash::{DefaultHasher, Hash, Hasher};

use fondmap_dev::database::{
    connect_to_maintenance_database, create_and_migrate_database, get_database_url, has_database,
    quote_identifier,
};
use fondmap_server::db::MIGRATOR;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, PgConnection};
use uuid::Uuid;

/// The database is dropped with this value.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let mut connection = connect_to_maintenance_database(&get_options())
            .await
            .unwrap();
        let template = quote_identifier(&prepare_template(&mut connection).await);
        let name = format!("fondmap_test_{}", Uuid::new_v4().simple());
        execute(
            &mut connection,
            format!("CREATE DATABASE {name} TEMPLATE {template}"),
        )
        .await;
        let mut url = url::Url::parse(&get_database_url()).unwrap();
        url.set_path(&name);
        Self {
            url: url.into(),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let name = self.name.clone();
        // A runtime cannot be blocked on from the test's own, so this uses another thread.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(async {
                let mut connection = connect_to_maintenance_database(&get_options())
                    .await
                    .unwrap();
                drop_database(&mut connection, &name).await;
            });
        });
        thread.join().ok();
    }
}

fn get_options() -> PgConnectOptions {
    get_database_url().parse().unwrap()
}

/// Returns the name of a template with the current migrations, and drops outdated templates.
async fn prepare_template(connection: &mut PgConnection) -> String {
    let prefix = format!("{}_template_", get_options().get_database().unwrap());
    let mut hasher = DefaultHasher::new();
    MIGRATOR
        .iter()
        .for_each(|migration| migration.checksum.hash(&mut hasher));
    let name = format!("{prefix}{:x}", hasher.finish());

    let lock = sqlx::query("SELECT pg_advisory_lock(hashtext($1))").bind(&prefix);
    lock.execute(&mut *connection).await.unwrap();
    if !has_database(connection, &name).await.unwrap() {
        let outdated_names: Vec<String> = sqlx::query_scalar(
            "SELECT datname::text FROM pg_database WHERE starts_with(datname, $1)",
        )
        .bind(&prefix)
        .fetch_all(&mut *connection)
        .await
        .unwrap();
        for outdated_name in outdated_names {
            drop_database(connection, &outdated_name).await;
        }
        // The template gets its name last, so an interrupted run leaves no half-migrated one.
        let partial_name = format!("{prefix}partial");
        create_and_migrate_database(&get_options().database(&partial_name))
            .await
            .unwrap();
        let (source, target) = (quote_identifier(&partial_name), quote_identifier(&name));
        execute(
            connection,
            format!("ALTER DATABASE {source} RENAME TO {target}"),
        )
        .await;
    }
    execute(connection, "SELECT pg_advisory_unlock_all()".to_owned()).await;
    name
}

async fn drop_database(connection: &mut PgConnection, name: &str) {
    execute(
        connection,
        format!("DROP DATABASE {} WITH (FORCE)", quote_identifier(name)),
    )
    .await;
}

async fn execute(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}
