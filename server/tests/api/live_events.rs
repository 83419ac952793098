use std::time::Duration;

use fondmap_server::models::map::Visibility;
use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::*;

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

async fn open_socket(server: &TestServer, token: Option<&str>) -> Socket {
    let url = format!("{}/events", server.url.replace("http", "ws"));
    let (mut socket, _) = connect_async(url).await.unwrap();
    socket
        .send(Message::text(json!({ "token": token }).to_string()))
        .await
        .unwrap();
    socket
}

async fn open_ready_socket(server: &TestServer, client: &ApiClient) -> Socket {
    let mut socket = open_socket(server, client.token.as_deref()).await;
    assert_eq!(receive_message(&mut socket).await, "ready");
    socket
}

/// The type of the next event, or the close code.
async fn receive_message(socket: &mut Socket) -> Value {
    loop {
        let message = tokio::time::timeout(Duration::from_secs(60), socket.next()).await;
        match message.unwrap().unwrap().unwrap() {
            Message::Text(text) => {
                return serde_json::from_str::<Value>(&text).unwrap()["type"].take();
            }
            Message::Close(frame) => return json!(u16::from(frame.unwrap().code)),
            _ => {}
        }
    }
}

#[tokio::test]
async fn a_save_reaches_a_socket_on_another_process() {
    let server = TestServer::start().await;
    let peer = server.start_peer().await;
    let user = server.create_user("Noa").await;
    let map = server.create_map(&user, Visibility::Private).await;
    let mut socket = open_ready_socket(&peer, &user).await;

    user.sync_operations(&[build_operation("save_map", map.id)])
        .await;

    assert_eq!(receive_message(&mut socket).await, "library_changed");
}

#[tokio::test]
async fn a_socket_receives_no_event_of_another_user() {
    let server = TestServer::start().await;
    let (user, other_user) = (
        server.create_user("Noa").await,
        server.create_user("Dan").await,
    );
    let map = server.create_map(&other_user, Visibility::Private).await;
    let mut socket = open_ready_socket(&server, &user).await;

    other_user
        .sync_operations(&[build_operation("save_map", map.id)])
        .await;
    user.patch("/me", json!({ "bio": "Hello" }))
        .await
        .expect_ok();

    assert_eq!(receive_message(&mut socket).await, "account_changed");
}

#[tokio::test]
async fn an_invalid_token_closes_the_socket() {
    let server = TestServer::start().await;

    let mut socket = open_socket(&server, Some("invalid")).await;

    assert_eq!(receive_message(&mut socket).await, 4401);
}

#[tokio::test]
async fn signing_out_closes_the_socket() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let mut socket = open_ready_socket(&server, &user).await;

    user.delete("/auth/sessions/current").await.expect_ok();

    assert_eq!(receive_message(&mut socket).await, 4401);
}

#[tokio::test]
async fn a_lost_database_connection_makes_the_client_reconnect() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let mut socket = open_ready_socket(&server, &user).await;

    server
        .execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND query LIKE 'LISTEN%'",
        )
        .await;

    assert_eq!(receive_message(&mut socket).await, 1013);
    open_ready_socket(&server, &user).await;
}

#[tokio::test]
async fn becoming_a_creator_is_announced() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let mut socket = open_ready_socket(&server, &user).await;

    let profile = json!({ "displayName": "Noa", "bio": "A bio.", "acceptsTerms": true });
    user.put("/me/creator", profile).await.expect_ok();

    assert_eq!(receive_message(&mut socket).await, "account_changed");
}

#[tokio::test]
async fn a_new_avatar_is_announced() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let mut socket = open_ready_socket(&server, &user).await;

    user.put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();

    assert_eq!(receive_message(&mut socket).await, "account_changed");
}
