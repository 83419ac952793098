//! Which places answer a request, and how well.

use fondmap_search::TsQuery;

use crate::document::{build_definite_kind_lexeme, build_kind_lexeme};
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

    /// Conditions for places that meet the whole request, from the strictest to the loosest.
    pub fn list_tiers(&self) -> Vec<TsQuery> {
        let all_terms = self.match_terms(&vec![true; self.terms.len()]);
        let definite_kind = self
            .kind
            .map(|_| TsQuery::all([self.match_definite_kind(), all_terms.clone()]));
        definite_kind.into_iter().chain([all_terms]).collect()
    }

    /// Matches places that meet enough of the request to be shown when none meets all of it.
    /// `None` when no term can be left out.
    pub fn match_most_terms(&self) -> Option<TsQuery> {
        let combinations = self.list_minimal_matches();
        let conditions = combinations.iter().map(|matches| self.match_terms(matches));
        Some(TsQuery::any(conditions)).filter(|condition| !self.list_tiers().contains(condition))
    }

    /// Matches places of the request's kind that have each term whose element of `matches` is true.
    fn match_terms(&self, matches: &[bool]) -> TsQuery {
        let kind = self
            .kind
            .map(|kind| TsQuery::exact(&build_kind_lexeme(kind)));
        let terms = self.select_terms(matches).map(Term::to_condition);
        TsQuery::all(kind.into_iter().chain(terms))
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
