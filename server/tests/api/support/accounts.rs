//! Helpers for tests of accounts and libraries.

use fondmap_server::db;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::builders::TestUser;
use super::client::ApiClient;
use super::server::TestServer;

/// A library operation with a new id. Tests add or replace fields by indexing.
pub fn build_operation(kind: &str, target_id: Uuid) -> Value {
    json!({
        "id": Uuid::new_v4(), "kind": kind, "targetId": target_id,
        "occurredAt": "2026-05-01T12:00:00Z",
    })
}

impl ApiClient {
    /// Sends library operations and returns their results.
    pub async fn sync_operations(&self, operations: &[Value]) -> Value {
        let body = json!({ "operations": operations });
        self.post("/library/sync", body).await.expect_ok()["results"].take()
    }
}

impl TestServer {
    /// Signs the user in on another device.
    pub async fn create_session(&self, user: &TestUser) -> ApiClient {
        let token = db::sessions::create_session(&self.pool, &self.state.signer, user.id).await;
        ApiClient::new(&self.url, Some(token.unwrap()))
    }

    /// Requests a sign-in code, runs the mail job and returns the code.
    pub async fn receive_code(&self, email: &str) -> String {
        self.guest()
            .post("/auth/codes", json!({ "email": email }))
            .await
            .expect_ok();
        self.run_due_jobs().await;
        self.read_mailed_code(email)
    }

    pub async fn set_password(&self, user: &TestUser, password: &str) {
        let body = json!({ "password": password, "code": self.receive_code(&user.email).await });
        user.put("/me/password", body).await.expect_ok();
    }

    /// The code in the newest message to `email`.
    pub fn read_mailed_code(&self, email: &str) -> String {
        let text = &self.services.mail.list_messages(Some(email))[0].text;
        regex::Regex::new(r"\d{6}")
            .unwrap()
            .find(text)
            .unwrap()
            .as_str()
            .to_owned()
    }

    /// The tables, in any schema, that have a row whose text matches the regular expression.
    pub async fn find_tables_matching(&self, pattern: &str) -> Vec<String> {
        let mut transaction = self.pool.begin().await.unwrap();
        // Job payloads are JSON in a bytea column, which this format leaves readable.
        sqlx::query("SET LOCAL bytea_output = 'escape'")
            .execute(&mut *transaction)
            .await
            .unwrap();
        let tables: Vec<String> = sqlx::query_scalar(
            "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
             WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1",
        )
        .fetch_all(&mut *transaction)
        .await
        .unwrap();
        let mut matching_tables = Vec::new();
        for table in tables {
            let statement = format!("SELECT FROM {table} record WHERE record::text ~ $1 LIMIT 1");
            let query = sqlx::query(AssertSqlSafe(statement)).bind(pattern);
            if query
                .fetch_optional(&mut *transaction)
                .await
                .unwrap()
                .is_some()
            {
                matching_tables.push(table);
            }
        }
        matching_tables
    }
}
