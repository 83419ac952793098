use super::*;
use crate::support::collect_strings;

const CUSTOM_MAP_LINK: &str = "https://www.google.com/maps/d/viewer?mid=map1";
const CUSTOM_MAP_KML: &str = "<kml><Document><name>Porto trip</name><Folder><name>Day 1</name>
    <Placemark><name>Torre</name><description>Climb early</description><Point><coordinates>-8.61464,41.14565</coordinates></Point></Placemark>
    <Placemark><name>Torre</name><description>Climb early</description><Point><coordinates>-8.61464,41.14565</coordinates></Point></Placemark>
    <Placemark><name>Livraria Lello</name><address>Porto</address></Placemark>
    <Placemark><name>Tasca Zulmirinha</name><address>Rua Incerta 1</address></Placemark>
    <Placemark><name>Walk</name><LineString><coordinates>-8.6,41.1 -8.5,41.2</coordinates></LineString></Placemark>
    </Folder></Document></kml>";

#[tokio::test]
async fn a_custom_map_becomes_a_private_imported_map() {
    let (server, user) = start_server_with_body("mid=map1", CUSTOM_MAP_KML).await;
    let map = get_map(
        &user,
        &forward_link(&server, &user, CUSTOM_MAP_LINK).await["mapId"],
    )
    .await;
    let fields =
        ["title", "visibility", "source", "countryCode"].map(|field| map[field].as_str().unwrap());
    assert_eq!(fields, ["Porto trip", "private", "imported_list", "PT"]);
    assert_eq!(
        collect_strings(&map["places"], "name"),
        ["Torre", "Livraria Lello"]
    );
    assert_eq!(map["places"][0]["note"], "Climb early");
}

#[tokio::test]
async fn a_custom_map_reports_what_was_added_skipped_and_unresolved() {
    let (server, user) = start_server_with_body("mid=map1", CUSTOM_MAP_KML).await;
    let job = forward_link(&server, &user, CUSTOM_MAP_LINK).await;
    let counts = ["addedCount", "duplicateCount", "skippedShapeCount"]
        .map(|field| job["report"][field].as_u64().unwrap());
    assert_eq!(counts, [2, 1, 1]);
    assert_eq!(
        collect_strings(&job["unresolved"], "name"),
        ["Tasca Zulmirinha"]
    );
}

#[tokio::test]
async fn a_custom_map_forwarded_again_adds_no_map_or_place() {
    let (server, user) = start_server_with_body("mid=map1", CUSTOM_MAP_KML).await;
    let first_job = forward_link(&server, &user, CUSTOM_MAP_LINK).await;
    let second_job = forward_link(&server, &user, CUSTOM_MAP_LINK).await;
    assert_eq!(second_job["mapId"], first_job["mapId"]);
    assert_eq!(get_map(&user, &second_job["mapId"]).await["placeCount"], 2);
}

#[tokio::test]
async fn a_private_custom_map_is_unreadable() {
    let (server, user) = start_server_with_body(
        "mid=map1",
        "<!DOCTYPE html><html><body>Sign in</body></html>",
    )
    .await;
    assert_eq!(
        forward_link(&server, &user, CUSTOM_MAP_LINK).await["errorCode"],
        "unreadable"
    );
}

#[tokio::test]
async fn an_imported_place_keeps_its_layer_through_an_edit() {
    let (server, user) = start_server_with_body("mid=map1", CUSTOM_MAP_KML).await;
    let job = forward_link(&server, &user, CUSTOM_MAP_LINK).await;
    let map = get_map(&user, &job["mapId"]).await;
    let path = format!("/places/{}", map["places"][0]["id"].as_str().unwrap());

    let edit = json!({ "version": 1, "name": "Tower", "lat": 41.1, "lng": -8.6 });
    let place = user.put(&path, edit).await.expect_ok();

    assert_eq!(place["layer"], "Day 1");
}

#[tokio::test]
async fn a_link_recipient_does_not_receive_the_layer() {
    let (server, user) = start_server_with_body("mid=map1", CUSTOM_MAP_KML).await;
    let job = forward_link(&server, &user, CUSTOM_MAP_LINK).await;
    let share_path = format!("/maps/{}/share", job["mapId"].as_str().unwrap());
    let link = user.put(&share_path, Value::Null).await.expect_ok();

    let path = format!("/shared/{}", link["shareToken"].as_str().unwrap());
    let map = server.guest().get(&path).await.expect_ok();

    assert_eq!(
        (&map["places"][0]["name"], &map["places"][0]["layer"]),
        (&json!("Torre"), &Value::Null)
    );
}
