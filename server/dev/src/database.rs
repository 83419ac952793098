//! Creates databases on a local PostgreSQL server.

use anyhow::Context;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection};

/// With no host and user, the driver tries the usual socket directories as the current user.
const DEFAULT_DATABASE_URL: &str = "postgres:///fondmap_dev";

pub fn get_database_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned())
}

/// Connects to the same server's `postgres` database, from which others are created and dropped.
pub async fn connect_to_maintenance_database(
    options: &PgConnectOptions,
) -> anyhow::Result<PgConnection> {
    PgConnection::connect_with(&options.clone().database("postgres"))
        .await
        .context("cannot connect to PostgreSQL; start it, or set DATABASE_URL to its address")
}

/// Creates the database that `options` names, unless it exists, and applies pending migrations.
pub async fn create_and_migrate_database(options: &PgConnectOptions) -> anyhow::Result<()> {
    let name = options
        .get_database()
        .context("DATABASE_URL must name a database")?;
    let mut connection = connect_to_maintenance_database(options).await?;
    if !has_database(&mut connection, name).await? {
        let statement = format!("CREATE DATABASE {}", quote_identifier(name));
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&mut connection)
            .await
            .with_context(|| {
                format!("cannot create database {name}; give your PostgreSQL role CREATEDB")
            })?;
    }
    let pool = fondmap_server::db::connect(options.clone(), 1).await?;
    fondmap_server::db::run_migrations(&pool).await?;
    pool.close().await;
    Ok(())
}

pub async fn has_database(connection: &mut PgConnection, name: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar("SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)")
        .bind(name)
        .fetch_one(connection)
        .await
}

pub fn quote_identifier(name: &str) -> String {
    format!("\"{}\"", name.replace('"', "\"\""))
}
