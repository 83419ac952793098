//! Creates users, maps and places directly in the database.

use fondmap_server::clients::object_store::ByteStream;
use fondmap_server::db;
use fondmap_server::models::map::{MapSource, Visibility};
use fondmap_server::models::media::MediaVariant;
use fondmap_server::models::user::Language;
use fondmap_server::models::viewer::ShareToken;
use serde_json::{Value, json};
use uuid::Uuid;

use super::client::ApiClient;
use super::server::TestServer;

pub const PORTO: (f64, f64) = (41.146, -8.611);

/// Dereferences to a client that is signed in as the user.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub client: ApiClient,
}

impl std::ops::Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

pub struct TestMap {
    pub id: Uuid,
    pub owner_id: Uuid,
    /// Set for a shared map.
    pub share_token: Option<String>,
}

/// A request body for a place. Tests add or replace fields by indexing.
pub fn build_place(name: &str, (lat, lng): (f64, f64)) -> Value {
    json!({ "name": name, "lat": lat, "lng": lng, "note": format!("A note on {name}.") })
}

impl TestServer {
    pub async fn create_user(&self, display_name: &str) -> TestUser {
        let email = format!("{}@example.com", Uuid::new_v4());
        let name = display_name.to_owned().try_into().unwrap();
        let mut connection = self.pool.acquire().await.unwrap();
        let id = db::users::insert_user(&mut connection, &email, &name, Language::En)
            .await
            .unwrap();
        let token = db::sessions::create_session(&mut *connection, &self.state.signer, id).await;
        TestUser {
            id,
            email,
            client: ApiClient::new(&self.url, Some(token.unwrap())),
        }
    }

    pub async fn create_creator(&self, display_name: &str) -> TestUser {
        let user = self.create_user(display_name).await;
        self.execute_sql(format!(
            "UPDATE users SET is_creator = true, bio = 'A bio.', terms_accepted_at = now()
             WHERE id = '{}'",
            user.id
        ))
        .await;
        user
    }

    /// Creates an empty map of Portugal.
    pub async fn create_map(&self, owner: &TestUser, visibility: Visibility) -> TestMap {
        self.create_map_in(owner, visibility, "Test map", "PT")
            .await
    }

    pub async fn create_map_in(
        &self,
        owner: &TestUser,
        visibility: Visibility,
        title: &str,
        country_code: &str,
    ) -> TestMap {
        let id = Uuid::new_v4();
        let input = serde_json::from_value(json!({ "title": title, "countryCode": country_code }));
        let mut transaction = self.pool.begin().await.unwrap();
        db::maps::insert_map(
            &mut transaction,
            id,
            owner.id,
            &input.unwrap(),
            MapSource::Manual,
        )
        .await
        .unwrap();
        let share_token =
            (visibility == Visibility::Shared).then(|| ShareToken::generate().as_str().to_owned());
        sqlx::query(
            "UPDATE maps SET visibility = $2, share_token = $3,
                 published_at = CASE WHEN $2 = 'public' THEN now() END
             WHERE id = $1",
        )
        .bind(id)
        .bind(visibility)
        .bind(&share_token)
        .execute(&mut *transaction)
        .await
        .unwrap();
        transaction.commit().await.unwrap();
        TestMap {
            id,
            owner_id: owner.id,
            share_token,
        }
    }

    /// `places` are bodies from [`build_place`].
    pub async fn add_places(
        &self,
        map: &TestMap,
        places: impl IntoIterator<Item = Value>,
    ) -> Vec<Uuid> {
        let inputs: Vec<_> = places
            .into_iter()
            .map(|place| (Uuid::new_v4(), serde_json::from_value(place).unwrap()))
            .collect();
        let mut transaction = self.pool.begin().await.unwrap();
        db::places::insert_places(&mut transaction, map.id, &inputs)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        inputs.iter().map(|(id, _)| *id).collect()
    }

    pub async fn add_place(&self, map: &TestMap, name: &str, position: (f64, f64)) -> Uuid {
        self.add_places(map, [build_place(name, position)]).await[0]
    }

    /// Adds a photo whose stored files hold the name of their variant instead of an image.
    pub async fn add_photo(&self, map: &TestMap, place_id: Uuid) -> Uuid {
        let id = Uuid::new_v4();
        for variant in [MediaVariant::Thumbnail, MediaVariant::Display] {
            let key = variant.build_object_key(map.owner_id, id);
            let body = ByteStream::from_static(variant.as_str().as_bytes());
            self.state
                .object_store
                .put_object(&key, body)
                .await
                .unwrap();
        }
        self.execute_sql(format!(
            "INSERT INTO media (id, place_id, kind, width, height, placeholder_hash, sort_order)
             SELECT '{id}', '{place_id}', 'photo', 400, 300, '000000', count(*)
             FROM media WHERE place_id = '{place_id}'"
        ))
        .await;
        id
    }

    pub async fn insert_block(&self, blocker: &TestUser, blocked: &TestUser) {
        self.execute_sql(format!(
            "INSERT INTO blocks VALUES ('{}', '{}')",
            blocker.id, blocked.id
        ))
        .await;
    }
}
