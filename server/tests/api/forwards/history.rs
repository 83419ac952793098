use super::*;
use crate::support::collect_strings;

#[tokio::test]
async fn a_job_is_private_to_its_user() {
    let (server, user) = start_server().await;
    let other_user = server.create_user("Dana").await;
    let job = forward_link(&server, &user, PLACE_LINK).await;
    other_user
        .get(&build_job_path(&job))
        .await
        .expect_error(404, "not_found");
    save_candidates(&other_user, &job, json!({ "kind": "saved_places" }))
        .await
        .expect_error(404, "not_found");
    other_user.delete(&build_job_path(&job)).await.expect_ok();
    assert_eq!(
        other_user.get("/forwards").await.expect_ok()["items"],
        json!([])
    );
    assert_eq!(reload_job(&user, &job).await["status"], "ready");
}

#[tokio::test]
async fn lists_jobs_newest_first_across_pages() {
    let (_server, user) = start_server().await;
    for lat in 1..=21 {
        submit_link(&user, &format!("geo:{lat},1")).await;
    }
    let first_page = user.get("/forwards").await.expect_ok();
    let second_page = user
        .get(&format!(
            "/forwards?cursor={}",
            first_page["nextCursor"].as_str().unwrap()
        ))
        .await
        .expect_ok();
    assert_eq!(first_page["items"][0]["sourceUrl"], "geo:21,1");
    assert_eq!(
        collect_strings(&second_page["items"], "sourceUrl"),
        ["geo:1,1"]
    );
}

#[tokio::test]
async fn an_old_map_link_leaves_the_history_and_an_old_post_stays() {
    let (server, user) = start_server().await;
    let place_job = forward_link(&server, &user, PLACE_LINK).await;
    let post_job = forward_link(&server, &user, &build_post_link(1)).await;
    server
        .execute_sql(format!(
            "INSERT INTO forward_jobs (id, user_id, source_type, status)
             SELECT overlay(gen_random_uuid()::text PLACING 'f' FROM 1)::uuid, '{}', 'file', 'failed'
             FROM generate_series(1, 200)",
            user.id
        ))
        .await;
    // The inserted ids sort after every real one, so they count as the latest jobs.
    submit_link(&user, "geo:1,1").await;
    user.get(&build_job_path(&place_job))
        .await
        .expect_error(404, "not_found");
    assert_eq!(reload_job(&user, &post_job).await["status"], "ready");
}
