use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn logs_hold_no_coordinates() {
    let server = TestServer::start().await;
    let guest = server.guest();

    guest
        .get("/places/nearby?lat=-33.917&lng=151.234")
        .await
        .expect_ok();
    guest
        .get("/places/nearby?lat=-33.917&lng=151.234x")
        .await
        .expect_error(422, "invalid_input");
    guest
        .get("/unknown?lat=-33.917")
        .await
        .expect_error(404, "not_found");
    guest
        .post("/travel-times", json!({ "lat": "-33.917" }))
        .await
        .expect_error(422, "invalid_input");

    let logs = read_logs();
    assert!(logs.contains("route=/places/nearby"));
    assert!(!logs.contains("-33.917") && !logs.contains("151.234"));
}

#[tokio::test]
async fn logs_hold_no_tokens() {
    let server = TestServer::start().await;
    let user = server.create_user("Ana").await;
    let share_token = "AAAAAAAAAAAbbbbbbbbbbb";

    user.get(&format!("/shared/{share_token}"))
        .await
        .expect_error(404, "not_found");

    let logs = read_logs();
    assert!(logs.contains("route=/shared/{token}"));
    assert!(!logs.contains(share_token) && !logs.contains(user.token.as_ref().unwrap()));
}
