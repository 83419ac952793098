use fondmap_assistant::{DestinationPhrase, list_destination_phrases, remove_destination};

fn find_phrase(text: &str, name: &str) -> Option<DestinationPhrase> {
    list_destination_phrases(text)
        .into_iter()
        .find(|phrase| phrase.name == name)
}

#[test]
fn a_locative_or_a_hebrew_prefix_introduces_a_destination() {
    assert!(
        find_phrase("bar in New York", "new york")
            .unwrap()
            .is_introduced
    );
    assert!(find_phrase("בר בפורטו", "פורטו").unwrap().is_introduced);
    assert!(!find_phrase("porto bar", "porto").unwrap().is_introduced);
}

#[test]
fn an_ordinary_word_is_a_destination_only_when_capitalised() {
    assert!(find_phrase("beach in Nice", "nice").is_some());
    assert!(find_phrase("beach in nice weather", "nice").is_none());
}

#[test]
fn the_introduction_is_removed_with_the_destination() {
    let text = "cheese in the Netherlands with kids";
    let phrase = find_phrase(text, "netherlands").unwrap();
    assert_eq!(remove_destination(text, &phrase), "cheese with kids");
}

#[test]
fn the_typed_name_has_no_hebrew_prefix() {
    for (text, name, expected_name) in [
        ("בר בפורטו", "פורטו", "פורטו"),
        ("בר בבודפשט", "בודפשט", "בודפשט"),
        ("בר בודפשט", "בודפשט", "בודפשט"),
        ("bar in New York", "new york", "New York"),
    ] {
        let phrase = find_phrase(text, name).unwrap();
        assert_eq!(phrase.get_typed_name(text), expected_name, "{text}");
    }
}
