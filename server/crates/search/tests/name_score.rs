use fondmap_search::NameQuery;

fn get_score(query: &str, name: &str) -> Option<f64> {
    get_score_with_address(query, name, None)
}

fn get_score_with_address(query: &str, name: &str, address: Option<&str>) -> Option<f64> {
    let name_match = NameQuery::parse(query)
        .unwrap()
        .match_names(&[name], address);
    name_match.map(|name_match| name_match.score)
}

#[test]
fn punctuation_is_not_a_query() {
    assert_eq!(NameQuery::parse(" !?:* "), None);
}

#[test]
fn equal_name_scores_one_whatever_the_spacing() {
    assert_eq!(get_score("cafemajestic", "Café Majestic"), Some(1.0));
}

#[test]
fn ranks_equal_then_reordered_then_partial_names() {
    let scores = [
        "Majestic Café",
        "Café Majestic",
        "Café Majestic Terrace Bar",
    ]
    .map(|name| get_score("majestic cafe", name).unwrap());
    assert!(scores[0] > scores[1] && scores[1] > scores[2]);
}

#[test]
fn rejects_a_name_without_one_of_the_words() {
    assert_eq!(get_score("majestic hotel", "Café Majestic"), None);
}

#[test]
fn ignores_an_extra_article() {
    assert!(get_score("the high line", "High Line").is_some());
}

#[test]
fn hebrew_word_matches_without_its_article() {
    assert!(get_score("כותל", "הכותל המערבי").is_some());
}

#[test]
fn accepts_one_typo_but_not_two() {
    assert!(get_score("cafe majsetic", "Café Majestic").is_some());
    assert_eq!(get_score("cfae majsetic", "Café Majestic"), None);
}

#[test]
fn different_house_number_is_not_a_typo() {
    assert_eq!(get_score("Rua das Flores 13", "Rua das Flores 12"), None);
}

#[test]
fn address_completes_a_name() {
    let address = Some("Rua de Santa Catarina 112, Porto");
    assert!(get_score_with_address("majestic porto", "Café Majestic", address).is_some());
}

#[test]
fn address_alone_matches_only_with_its_number() {
    let address = Some("205 East Houston Street");
    assert!(get_score_with_address("205 E Houston St", "Katz's", address).is_some());
    assert_eq!(
        get_score_with_address("houston street", "Katz's", address),
        None
    );
}

#[test]
fn reports_which_name_matched() {
    let query = NameQuery::parse("ליסבון").unwrap();
    let name_match = query.match_names(&["Lisboa", "Lisbon", "ליסבון"], None);
    assert_eq!(name_match.unwrap().name_index, 2);
}
