use fondmap_server::models::social::ReportTargetKind;
use fondmap_server::moderation_commands::ModerationCommand;

use super::*;

impl Fixture {
    async fn report_target(&self, kind: &str, id: impl serde::Serialize) -> Reply {
        let body = json!({ "targetKind": kind, "targetId": id, "reason": "spam" });
        self.ben.post("/reports", body).await
    }

    async fn run_command(&self, command: ModerationCommand) -> String {
        let mut output = Vec::new();
        command.run(&self.server.pool, &mut output).await.unwrap();
        String::from_utf8(output).unwrap()
    }

    async fn list_reports(&self) -> Value {
        let output = self.run_command(ModerationCommand::ListReports).await;
        output
            .lines()
            .map(|line| serde_json::from_str::<Value>(line).unwrap())
            .collect()
    }
}

#[tokio::test]
async fn reports_of_every_kind_reach_the_operator_with_the_text() {
    let fixture = Fixture::create().await;
    let comment = fixture.post_comment(&fixture.ana, "Buy now", None).await;

    fixture
        .report_target("user", fixture.ana.id)
        .await
        .expect_ok();
    fixture
        .report_target("map", fixture.map.id)
        .await
        .expect_ok();
    fixture
        .report_target("place", fixture.place_id)
        .await
        .expect_ok();
    fixture
        .report_target("comment", &comment["id"])
        .await
        .expect_ok();

    let place_text = "Tower\nA note on Tower.\nhttps://example.com/tower";
    let expected_excerpts = ["Ana\nA bio.", "Test map", place_text, "Buy now"];
    assert_eq!(
        collect_strings(&fixture.list_reports().await, "excerpt"),
        expected_excerpts
    );
}

#[tokio::test]
async fn a_repeated_report_is_listed_once() {
    let fixture = Fixture::create().await;
    for _ in 0..2 {
        fixture
            .report_target("map", fixture.map.id)
            .await
            .expect_ok();
    }
    assert_eq!(fixture.list_reports().await.as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn a_private_map_cannot_be_reported() {
    let fixture = Fixture::create_with(Visibility::Private).await;
    fixture
        .report_target("map", fixture.map.id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn dismissing_closes_the_report_and_keeps_the_target() {
    let fixture = Fixture::create().await;
    fixture
        .report_target("place", fixture.place_id)
        .await
        .expect_ok();

    fixture
        .run_command(ModerationCommand::DismissReports {
            target_id: fixture.place_id,
        })
        .await;

    assert_eq!(fixture.list_reports().await, json!([]));
    assert_eq!(fixture.get_place(&fixture.ben).await["name"], "Tower");
}

#[tokio::test]
async fn removing_a_place_or_its_map_deletes_the_place_for_its_owner_too() {
    for kind in [ReportTargetKind::Place, ReportTargetKind::Map] {
        let fixture = Fixture::create().await;
        fixture.like_place(&fixture.ben).await.expect_ok();
        fixture.post_comment(&fixture.ben, "Lovely", None).await;
        let id = if matches!(kind, ReportTargetKind::Map) {
            fixture.map.id
        } else {
            fixture.place_id
        };

        fixture
            .run_command(ModerationCommand::RemoveContent { kind, id })
            .await;

        fixture
            .ana
            .get(&fixture.build_place_path(""))
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_suspended_user_is_hidden_and_refused_until_restored() {
    let fixture = Fixture::create().await;
    let (id, path) = (fixture.ana.id, fixture.build_place_path(""));

    fixture
        .run_command(ModerationCommand::SuspendUser { id })
        .await;
    fixture.ben.get(&path).await.expect_error(404, "not_found");
    fixture
        .ana
        .get(&path)
        .await
        .expect_error(401, "unauthorized");

    fixture
        .run_command(ModerationCommand::RestoreUser { id })
        .await;
    assert_eq!(
        fixture.ana.get("/feed").await.expect_ok()["items"][0]["name"],
        "Tower"
    );
}
