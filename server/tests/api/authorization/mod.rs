//! The authorisation matrix: every route in `openapi.json`, called in five roles against a
//! shared map. A new route needs a row in the file of its area under `rows/`.

mod fixture;
mod row;
mod rows;

use std::collections::BTreeSet;

use futures_util::{StreamExt, stream};
use serde_json::Value;

use crate::support::TestServer;
use fixture::{Fixture, ROLES, Role};
use row::Row;

const CONCURRENT_ROW_COUNT: usize = 4;

fn list_documented_routes() -> BTreeSet<String> {
    let document: Value =
        serde_json::from_str(&fondmap_server::openapi::render_document().unwrap()).unwrap();
    let paths = document["paths"].as_object().unwrap();
    paths
        .iter()
        .flat_map(|(path, operations)| {
            let methods = operations.as_object().unwrap().keys();
            methods.map(move |method| format!("{} {path}", method.to_uppercase()))
        })
        .collect()
}

/// Returns a description of each wrong reply.
async fn check_row(server: &TestServer, row: Row) -> Vec<String> {
    let mut fixture = Fixture::create(server).await;
    for request in &row.setup_requests {
        fixture.run_setup(request).await;
    }
    if row.runs_forward {
        fixture.run_created_forward(server).await;
    }
    let mut failures = Vec::new();
    for (role, expected_status) in ROLES.into_iter().zip(row.expected_statuses) {
        let reply = fixture.send_request(role, &row.request).await;
        let label = format!("{} as {role:?}", row.route);
        if reply.status != expected_status {
            failures.push(format!(
                "{label}: expected {expected_status}, got {} {:.200}",
                reply.status,
                reply.text()
            ));
        }
        if let Some(effect) = &row.effect {
            let reply = fixture.send_request(Role::Owner, &effect.request).await;
            let body: Value = serde_json::from_slice(&reply.bytes).unwrap();
            let value = body.pointer(effect.pointer).unwrap_or(&Value::Null);
            let expected_value = &effect.expected_values[role as usize];
            if value != expected_value {
                failures.push(format!(
                    "{label}: expected {expected_value} at {}, got {value}",
                    effect.pointer
                ));
            }
        }
        for secret in fixture.list_secrets(role) {
            if reply.text().contains(secret) {
                failures.push(format!("{label}: reply contains {secret}"));
            }
        }
    }
    failures
}

#[test]
fn every_route_has_a_row() {
    let row_routes: BTreeSet<_> = rows::list_rows()
        .iter()
        .map(|row| row.route.to_owned())
        .collect();
    let documented_routes = list_documented_routes();

    let unmatched_routes: Vec<_> = documented_routes
        .symmetric_difference(&row_routes)
        .collect();

    assert!(
        unmatched_routes.is_empty(),
        "routes without a row, or rows without a route: {unmatched_routes:#?}"
    );
}

#[tokio::test]
async fn every_role_gets_its_expected_status_and_no_secret() {
    let server = TestServer::start().await;

    let checks = stream::iter(rows::list_rows()).map(|row| check_row(&server, row));
    let failures = checks.buffered(CONCURRENT_ROW_COUNT).concat().await;

    assert!(failures.is_empty(), "{failures:#?}");
}
