use crate::split_words;

/// Returns the normalised parts of a comma-separated address that can name a locality, a region or
/// a country: every part but the street, without its numbers.
pub fn list_locality_names(address: &str) -> Vec<String> {
    let has_digit = |text: &str| text.contains(|character: char| character.is_ascii_digit());
    address
        .split([',', '\n'])
        .enumerate()
        .filter(|(index, part)| *index > 0 || !has_digit(part))
        .map(|(_, part)| {
            let mut words = split_words(part);
            words.retain(|word| !has_digit(word));
            words.join(" ")
        })
        .filter(|name| !name.is_empty())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_the_street_and_the_postcode() {
        let names = list_locality_names("Rua Garrett 120, 1200-205 Lisboa, Portugal");
        assert_eq!(names, ["lisboa", "portugal"]);
    }
}
