//! Which places answer a request, and how well.

use fondmap_search::TsQuery;

use crate::kinds::{build_definite_kind_lexeme, build_mentioned_kind_lexeme};
use crate::request::{Request, Term};

const KIND_WEIGHT: f64 = 1.0;
/// A place must meet this share of a request's weight.
const MIN_COVERAGE: f64 = 0.75;
/// A request heavier than this lists more than one note can say, and needs a lower share.
const LONG_REQUEST_WEIGHT: f64 = 3.0;
const LONG_REQUEST_MIN_COVERAGE: f64 = 0.6;

impl Request {
    /// One condition for each term. `matches` arguments have one element for each.
    pub fn list_term_conditions(&self) -> Vec<TsQuery> {
        self.terms.iter().map(Term::to_condition).collect()
    }

    /// The alternative lexemes of each term.
    pub fn list_term_lexemes(&self) -> Vec<&[String]> {
        self.terms.iter().map(|term| &term.lexemes[..]).collect()
    }

    /// Matches places whose name or category, and not only their note, gives the kind.
    pub fn match_definite_kind(&self) -> TsQuery {
        TsQuery::any(
            self.kind
                .map(|kind| TsQuery::exact(&build_definite_kind_lexeme(kind))),
        )
    }

    /// Matches places that have something the request rules out.
    pub fn match_exclusions(&self) -> TsQuery {
        TsQuery::any(
            self.excluded_lexemes
                .iter()
                .map(|lexeme| TsQuery::exact(lexeme)),
        )
    }

    /// Conditions for places that meet the whole request, the best first. No place meets two.
    pub fn list_tiers(&self) -> Vec<TsQuery> {
        self.match_combinations(&[vec![true; self.terms.len()]])
    }

    /// Conditions for places that meet enough of the request to be shown when none meets all of it.
    /// Empty when no term can be left out.
    pub fn list_partial_tiers(&self) -> Vec<TsQuery> {
        let mut combinations = self.list_minimal_matches();
        combinations.retain(|matches| matches.contains(&false));
        if combinations.is_empty() {
            return Vec::new();
        }
        self.match_combinations(&combinations)
    }

    /// Matches places that have the terms of any combination: one condition for a definite kind
    /// and one for a mentioned kind, or a single one when the request has no kind.
    fn match_combinations(&self, combinations: &[Vec<bool>]) -> Vec<TsQuery> {
        let kind_lexemes = match self.kind {
            Some(kind) => vec![
                Some(build_definite_kind_lexeme(kind)),
                Some(build_mentioned_kind_lexeme(kind)),
            ],
            None => vec![None],
        };
        let match_kind = |kind_lexeme: Option<String>| {
            let match_combination = |matches: &Vec<bool>| match &kind_lexeme {
                Some(kind_lexeme) => match_kind_with_terms(kind_lexeme, self.select_terms(matches)),
                None => TsQuery::all(self.select_terms(matches).map(Term::to_condition)),
            };
            TsQuery::any(combinations.iter().map(match_combination))
        };
        kind_lexemes.into_iter().map(match_kind).collect()
    }

    /// The share of the request's weight that a place of the right kind meets, from 0 to 1.
    pub fn compute_coverage(&self, matches: &[bool]) -> f64 {
        self.sum_weights(self.select_terms(matches)) / self.sum_weights(self.terms.iter())
    }

    fn is_acceptable(&self, matches: &[bool]) -> bool {
        let is_long = self.sum_weights(self.terms.iter()) > LONG_REQUEST_WEIGHT;
        let min_coverage = if is_long {
            LONG_REQUEST_MIN_COVERAGE
        } else {
            MIN_COVERAGE
        };
        let has_quality = matches.contains(&true) || self.terms.iter().all(|term| term.is_optional);
        has_quality && self.compute_coverage(matches) >= min_coverage
    }

    /// The acceptable combinations of terms from which no term can be removed.
    fn list_minimal_matches(&self) -> Vec<Vec<bool>> {
        let term_count = self.terms.len();
        let to_matches =
            |bits: u32| Vec::from_iter((0..term_count).map(|index| bits >> index & 1 == 1));
        let acceptable: Vec<u32> = (0..1 << term_count)
            .filter(|bits| self.is_acceptable(&to_matches(*bits)))
            .collect();
        let is_minimal = |bits: &u32| {
            acceptable
                .iter()
                .all(|other| other == bits || other & bits != *other)
        };
        acceptable
            .iter()
            .copied()
            .filter(is_minimal)
            .map(to_matches)
            .collect()
    }

    fn select_terms(&self, matches: &[bool]) -> impl Iterator<Item = &Term> {
        self.terms
            .iter()
            .zip(matches)
            .filter(|(_, is_match)| **is_match)
            .map(|(term, _)| term)
    }

    fn sum_weights<'a>(&self, terms: impl Iterator<Item = &'a Term>) -> f64 {
        self.kind.map_or(0.0, |_| KIND_WEIGHT) + terms.map(|term| term.weight).sum::<f64>()
    }
}

/// Uses pairs where it can. A pair implies the kind, whose own long list is then not read.
fn match_kind_with_terms<'a>(kind_lexeme: &str, terms: impl Iterator<Item = &'a Term>) -> TsQuery {
    let mut has_pair = false;
    let mut conditions = Vec::new();
    for term in terms {
        let pair_condition = term.to_pair_condition(kind_lexeme);
        has_pair |= pair_condition.is_some();
        conditions.push(pair_condition.unwrap_or_else(|| term.to_condition()));
    }
    if !has_pair {
        conditions.push(TsQuery::exact(kind_lexeme));
    }
    TsQuery::all(conditions)
}
