use super::*;

impl Fixture {
    /// Saves the map and its place, visits the place, and taps its booking link.
    async fn interact_as(&self, user: &TestUser) {
        let targets = [
            ("save_map", self.map.id),
            ("save_place", self.place_id),
            ("add_visit", self.place_id),
        ];
        let operations = targets.map(|(kind, target_id)| {
            json!({ "id": Uuid::new_v4(), "kind": kind, "targetId": target_id, "occurredAt": "2026-01-01T00:00:00Z" })
        });
        user.post("/library/sync", json!({ "operations": operations }))
            .await
            .expect_ok();
        user.post(&self.build_place_path("/booking-taps"), Value::Null)
            .await
            .expect_ok();
    }

    async fn get_totals(&self) -> Value {
        let item = &self.ana.get("/me/map-statistics").await.expect_ok()["items"][0];
        let fields = [
            "saveCount",
            "placeSaveCount",
            "visitCount",
            "bookingTapCount",
            "likeCount",
        ];
        fields.iter().map(|field| item[field].clone()).collect()
    }
}

#[tokio::test]
async fn totals_count_other_users() {
    let fixture = Fixture::create().await;
    fixture.interact_as(&fixture.ben).await;
    fixture.like_place(&fixture.ben).await.expect_ok();

    assert_eq!(fixture.get_totals().await, json!([1, 1, 1, 1, 1]));
}

#[tokio::test]
async fn totals_leave_out_the_owners_saves_visits_and_taps() {
    let fixture = Fixture::create().await;
    fixture.interact_as(&fixture.ana).await;

    assert_eq!(fixture.get_totals().await, json!([0, 0, 0, 0, 0]));
}
