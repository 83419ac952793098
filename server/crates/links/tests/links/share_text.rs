use fondmap_links::find_link;

#[test]
fn separates_the_link_from_the_surrounding_text() {
    for text in [
        "Go here: https://maps.app.goo.gl/Abc123.",
        "(\"https://maps.app.goo.gl/Abc123\")!",
        "תראו:\u{200f}https://maps.app.goo.gl/Abc123\u{200b} מעולה",
        "<https://maps.app.goo.gl/Abc123>",
        "maps.app.goo.gl/Abc123",
    ] {
        assert_eq!(
            find_link(text).unwrap().url.as_str(),
            "https://maps.app.goo.gl/Abc123"
        );
    }
}

#[test]
fn keeps_a_bracket_that_the_link_opened() {
    assert_eq!(
        find_link("(see geo:0,0?q=1,2(Home)).")
            .unwrap()
            .url
            .as_str(),
        "geo:0,0?q=1,2(Home)"
    );
}

#[test]
fn skips_unsupported_links() {
    let shared =
        find_link("Get https://www.tiktok.com/tiktoklite and watch https://vm.tiktok.com/ZM1/")
            .unwrap();
    assert_eq!(shared.url.as_str(), "https://vm.tiktok.com/ZM1/");
}

#[test]
fn reads_the_name_and_address_lines_before_the_link() {
    let shared =
        find_link("Café Santiago\nRua de Passos Manuel 226\nhttps://maps.app.goo.gl/Abc123")
            .unwrap();
    assert_eq!(
        shared.label.as_deref(),
        Some("Café Santiago, Rua de Passos Manuel 226")
    );
}

#[test]
fn reads_the_destination_from_a_waze_sentence() {
    let shared = find_link("Use Waze to drive to Jaffa Port: https://waze.com/ul/hsv8wr").unwrap();
    assert_eq!(shared.label.as_deref(), Some("Jaffa Port"));
}

#[test]
fn does_not_take_a_message_on_the_same_line_as_the_name() {
    assert_eq!(
        find_link("look at this https://maps.app.goo.gl/Abc123")
            .unwrap()
            .label,
        None
    );
}
