//! The data that one row runs against: a creator's shared map with one place and one photo.
//!
//! Variables: `$owner`, `$avatar`, `$map`, `$place` and `$media` are its ids; `$token` is the
//! caller's share token; `$own_map` is a private map of the caller; `$new_id` is a new UUID.

use std::collections::HashMap;

use fondmap_server::jobs::Job;
use fondmap_server::models::map::Visibility;
use fondmap_server::models::viewer::ShareToken;
use serde_json::Value;
use uuid::Uuid;

use super::row::{Body, Request};
use crate::support::*;

#[derive(Clone, Copy, Debug)]
pub enum Role {
    Guest,
    OtherUser,
    TokenHolder,
    RevokedToken,
    Owner,
}

/// The owner is last, because the owner's request can delete the data.
pub const ROLES: [Role; 5] = [
    Role::Guest,
    Role::OtherUser,
    Role::TokenHolder,
    Role::RevokedToken,
    Role::Owner,
];

struct Caller {
    client: ApiClient,
    share_token: String,
    own_map_id: Uuid,
}

pub struct Fixture {
    /// In the order of [`ROLES`].
    callers: [Caller; 5],
    variables: HashMap<&'static str, String>,
    owner_email: String,
    /// The title of the map and the name of the place. It is unique, because rows share a server.
    secret_name: String,
}

impl Fixture {
    pub async fn create(server: &TestServer) -> Self {
        let owner = server.create_creator("Owner").await;
        let secret_name = format!("Secret {}", Uuid::new_v4().simple());
        let map = server
            .create_map_in(&owner, Visibility::Shared, &secret_name, "PT")
            .await;
        let place_id = server.add_place(&map, &secret_name, PORTO).await;
        let media_id = server.add_photo(&map, place_id).await;
        let profile = owner
            .put_form("/me/avatar", build_photo_form())
            .await
            .expect_ok();
        let avatar_id = profile["avatarUrl"]
            .as_str()
            .unwrap()
            .rsplit('/')
            .next()
            .unwrap();

        let share_path = format!("/maps/{}/share", map.id);
        let revoked_token = map.share_token.unwrap();
        owner.delete(&share_path).await.expect_ok();
        let link = owner.put(&share_path, Value::Null).await.expect_ok();
        let current_token = link["shareToken"].as_str().unwrap();
        let unknown_token = ShareToken::generate();

        let create_caller = async |user: &TestUser, share_token: &str| Caller {
            client: user.client.clone(),
            share_token: share_token.to_owned(),
            own_map_id: server.create_map(user, Visibility::Private).await.id,
        };
        Self {
            callers: [
                Caller {
                    client: server.guest(),
                    share_token: unknown_token.as_str().to_owned(),
                    own_map_id: Uuid::nil(),
                },
                create_caller(
                    &server.create_creator("Other").await,
                    unknown_token.as_str(),
                )
                .await,
                create_caller(&server.create_creator("Holder").await, current_token).await,
                create_caller(&server.create_creator("Revoked").await, &revoked_token).await,
                create_caller(&owner, current_token).await,
            ],
            variables: HashMap::from([
                ("$owner", owner.id.to_string()),
                ("$avatar", avatar_id.to_owned()),
                ("$map", map.id.to_string()),
                ("$place", place_id.to_string()),
                ("$media", media_id.to_string()),
            ]),
            owner_email: owner.email,
            secret_name,
        }
    }

    pub async fn run_setup(&mut self, request: &Request) {
        let body = self.send_request(Role::Owner, request).await.expect_ok();
        if let Some(id) = body["id"].as_str() {
            self.variables.insert("$created", id.to_owned());
        }
    }

    pub async fn run_created_forward(&self, server: &TestServer) {
        let id = self.variables["$created"].parse().unwrap();
        Job::RunForward { id }.run(&server.state).await.unwrap();
    }

    /// The two roles that have a link send its token with every request.
    pub async fn send_request(&self, role: Role, request: &Request) -> Reply {
        let caller = &self.callers[role as usize];
        let path = self.substitute_variables(caller, &request.path);
        let mut builder = caller.client.build_request(request.method.clone(), &path);
        if matches!(role, Role::TokenHolder | Role::RevokedToken) {
            builder = builder.query(&[("shareToken", &caller.share_token)]);
        }
        let builder = match &request.body {
            Body::Empty => builder,
            Body::Photo => builder.multipart(build_photo_form()),
            Body::Csv(text) => builder.multipart(build_file_form(text.as_bytes().to_vec())),
            Body::Json(body) => builder
                .header("Content-Type", "application/json")
                .body(self.substitute_variables(caller, &body.to_string())),
        };
        send_request(builder).await
    }

    /// Text that no reply to `role` may contain.
    pub fn list_secrets(&self, role: Role) -> Vec<&str> {
        let current_token = &self.callers[Role::Owner as usize].share_token;
        match role {
            Role::Owner => vec![],
            Role::TokenHolder => vec![&self.owner_email],
            _ => vec![&self.owner_email, current_token, &self.secret_name],
        }
    }

    fn substitute_variables(&self, caller: &Caller, template: &str) -> String {
        let caller_variables = HashMap::from([
            ("$token", caller.share_token.clone()),
            ("$own_map", caller.own_map_id.to_string()),
            ("$new_id", Uuid::new_v4().to_string()),
        ]);
        let variables = self.variables.iter().chain(&caller_variables);
        variables.fold(template.to_owned(), |text, (name, value)| {
            text.replace(name, value)
        })
    }
}
