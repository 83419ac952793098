use super::*;

#[tokio::test]
async fn a_fuller_match_outranks_a_nearer_one() {
    let server = start_with([
        build_pick("Near", "bar", "A rooftop with a view.", PORTO),
        build_pick("Far", "bar", "A quiet rooftop with a view.", (41.3, -8.6)),
        build_pick("Weak", "bar", "Quiet.", PORTO),
    ])
    .await;
    let request =
        json!({ "text": "quiet cosy rooftop bar with a view", "lat": PORTO.0, "lng": PORTO.1 });
    assert_eq!(
        find_names_for(&server.guest(), request).await,
        ["Far", "Near"]
    );
}

#[tokio::test]
async fn a_rarer_term_outranks_a_common_one() {
    let server = start_with_notes(&[
        ("Common", "bar", "A cosy rooftop."),
        ("Rare", "bar", "A romantic rooftop."),
        ("Cafe", "cafe", "Cosy."),
    ])
    .await;
    assert_eq!(
        find_names(&server, "cosy romantic rooftop bar").await,
        ["Rare", "Common"]
    );
}

#[tokio::test]
async fn a_venue_on_two_maps_is_shown_once() {
    let server = start_with_notes(&[
        ("Café Guarany", "cafe", "Quiet."),
        ("guarany", "cafe", "Calm."),
    ])
    .await;
    assert_eq!(find_names(&server, "quiet cafe").await.len(), 1);
}

#[tokio::test]
async fn a_partial_match_is_left_out_beside_a_complete_one() {
    let server = start_with_notes(&[
        ("Partial", "bar", "A rooftop."),
        ("Complete", "bar", "A quiet rooftop."),
    ])
    .await;
    assert_eq!(find_names(&server, "quiet rooftop bar").await, ["Complete"]);
}

#[tokio::test]
async fn a_short_note_outranks_a_passing_mention() {
    let server = start_with_notes(&[
        (
            "Mention",
            "sight",
            "Dinosaurs, meteorites, fossils and a model whale.",
        ),
        ("Subject", "sight", "Whales."),
    ])
    .await;
    assert_eq!(find_names(&server, "whales").await, ["Subject", "Mention"]);
}

#[tokio::test]
async fn at_most_two_partial_matches_are_returned() {
    let server = start_with_notes(&["A", "B", "C"].map(|name| (name, "bar", "A rooftop."))).await;
    assert_eq!(find_names(&server, "quiet rooftop bar").await.len(), 2);
}

#[tokio::test]
async fn a_cached_common_term_still_ranks_below_a_rare_one() {
    let cafes = (0..200).map(|index| build_pick(&index.to_string(), "cafe", "Cosy.", PORTO));
    let bars = [
        build_pick("Common", "bar", "A cosy rooftop.", PORTO),
        build_pick("Rare", "bar", "A romantic rooftop with a long list.", PORTO),
    ];
    let server = start_with(cafes.chain(bars)).await;
    let text = "cosy romantic rooftop bar";
    find_names(&server, text).await;

    assert_eq!(find_names(&server, text).await, ["Rare", "Common"]);
}
