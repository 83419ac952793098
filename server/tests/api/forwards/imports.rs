use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::*;
use crate::support::{collect_strings, send_request};

async fn upload_file(user: &TestUser, bytes: impl Into<Vec<u8>>) -> Reply {
    let form = Form::new().part("file", Part::bytes(bytes.into()).file_name("Weekend.data"));
    send_request(user.build_request(Method::POST, "/imports").multipart(form)).await
}

async fn import_file(server: &TestServer, user: &TestUser, bytes: impl Into<Vec<u8>>) -> Value {
    finish_job(server, user, &upload_file(user, bytes).await.expect_ok()).await
}

fn select_fields(places: &Value) -> Vec<[Value; 4]> {
    places
        .as_array()
        .unwrap()
        .iter()
        .map(|place| ["name", "note", "lat", "lng"].map(|field| place[field].clone()))
        .collect()
}

#[tokio::test]
async fn export_then_import_keeps_every_name_note_and_position() {
    let (server, user) = start_server().await;
    let map = server.create_map(&user, Visibility::Private).await;
    let places = json!([
        { "name": "Café <A> & \"B\"", "note": "Line one\nLine two; <b>bold</b>, ]]>", "lat": 41.1468912345678, "lng": -8.614791 },
        { "name": "שוק הכרמל", "note": "לבוא מוקדם 🍋", "lat": 32.0684, "lng": 34.7686 },
        { "name": "=SUM(A1)", "note": "-5 °C in winter", "lat": -16.5, "lng": 179.99999 },
        { "name": "Parking", "note": "", "lat": 41.1, "lng": -8.6 },
        { "name": "Parking", "note": "", "lat": 41.1001, "lng": -8.6 },
        { "name": "Parking", "note": "Second entrance", "lat": 41.1001, "lng": -8.6 },
    ]);
    server
        .add_places(&map, places.as_array().unwrap().clone())
        .await;

    for format in ["kml", "gpx", "geojson", "csv"] {
        let file = user
            .get(&format!("/maps/{}/export?format={format}", map.id))
            .await
            .bytes;
        let job = import_file(&server, &user, file).await;
        let outcome = save_candidates(&user, &job, build_new_map_destination())
            .await
            .expect_ok();
        let imported_map = get_map(&user, &outcome["mapId"]).await;
        assert_eq!(
            select_fields(&imported_map["places"]),
            select_fields(&places),
            "{format}"
        );
    }
}

#[tokio::test]
async fn an_import_is_free_and_named_after_its_file() {
    let (server, user) = start_server().await;
    let job = import_file(&server, &user, "Name,Latitude,Longitude\nTorre,41.1,-8.6").await;
    assert_eq!(
        (&job["sourceType"], &job["title"], &job["candidateCount"]),
        (&json!("file"), &json!("Weekend"), &json!(1))
    );
    assert_eq!(get_usage(&user).await, (0, 0));
}

#[tokio::test]
async fn locates_takeout_rows_by_pin_by_name_and_by_their_page() {
    let page = "<meta property='og:title' content='Quiosque · Porto'><script>APP_INITIALIZATION_STATE=[[[1,-8.7,41.2]]]</script>";
    let (server, user) = start_server_with(
        FixtureLinkFetcher::default().with_response("cid=7", FetchResponse::from_body(page)),
    )
    .await;
    let file = "Title,Note,URL
Dropped pin,,\"https://www.google.com/maps/search/41.3,-8.5\"
Livraria Lello,,https://www.google.com/maps/place/Livraria+Lello/data=!4m2!3m1!1s0xd2464e200000001:0x5
Quiosque,,https://www.google.com/maps/place/Quiosque/data=!4m2!3m1!1s0xd2464e200000001:0x7
Tasca Zulmirinha,Ask for the soup,https://www.google.com/maps/place/Tasca/data=!4m2!3m1!1s0xd2464e200000001:0x9";
    let job = import_file(&server, &user, file).await;
    let latitudes: Vec<f64> = job["candidates"]
        .as_array()
        .unwrap()
        .iter()
        .map(|place| place["lat"].as_f64().unwrap())
        .collect();
    assert_eq!(latitudes, [41.3, LELLO.0, 41.2]);
    assert_eq!(
        collect_strings(&job["unresolved"], "note"),
        ["Ask for the soup"]
    );
}

#[tokio::test]
async fn reports_a_shortened_note() {
    let (server, user) = start_server().await;
    let job = import_file(
        &server,
        &user,
        format!("Name,Lat,Lng,Note\nTorre,41.1,-8.6,{}", "ש".repeat(1001)),
    )
    .await;
    assert_eq!(job["report"]["shortenedTextCount"], 1);
    save_candidates(&user, &job, build_new_map_destination())
        .await
        .expect_ok();
}

#[tokio::test]
async fn imports_a_file_that_only_links_to_a_custom_map_as_that_map() {
    let (_server, user) = start_server().await;
    let file = "<kml><NetworkLink><Link><href>https://www.google.com/maps/d/u/0/kml?mid=m1</href></Link></NetworkLink></kml>";
    assert_eq!(
        upload_file(&user, file).await.expect_ok()["sourceType"],
        "custom_map"
    );
}

#[tokio::test]
async fn names_the_cause_of_a_refusal_and_creates_no_job() {
    let (_server, user) = start_server().await;
    upload_file(&user, "Name,Latitude\nTorre,41.1")
        .await
        .expect_error(422, "missing_coordinate_column");
    assert_eq!(user.get("/forwards").await.expect_ok()["items"], json!([]));
}

#[tokio::test]
async fn rejects_a_file_over_the_size_limit() {
    let (_server, user) = start_server().await;
    upload_file(&user, vec![b' '; fondmap_formats::MAX_FILE_BYTES + 1])
        .await
        .expect_error(413, "file_too_large");
}
