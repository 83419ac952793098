//! One row of the matrix. Paths and JSON bodies may hold the variables of [`super::fixture`].

use reqwest::Method;
use serde_json::Value;

/// In the order guest, other user, token holder, revoked token, owner.
pub type Statuses = [u16; 5];

pub fn allow_everyone(status: u16) -> Statuses {
    [status; 5]
}

pub fn allow_signed_in(status: u16) -> Statuses {
    [401, status, status, status, status]
}

/// For a read of the shared map.
pub fn allow_readers(status: u16) -> Statuses {
    [404, 404, status, 404, status]
}

/// For a write that needs an account and read access to the shared map.
pub fn allow_signed_in_readers(status: u16) -> Statuses {
    [401, 404, status, 404, status]
}

pub fn allow_owner(status: u16) -> Statuses {
    [401, 404, 404, 404, status]
}

pub enum Body {
    Empty,
    Json(Value),
    Photo,
    Csv(&'static str),
}

pub struct Request {
    pub method: Method,
    pub path: String,
    pub body: Body,
}

impl Request {
    fn parse(route: &str, body: Body) -> Self {
        let (method, path) = route.split_once(' ').unwrap();
        let path = path
            .replace("/maps/{id}", "/maps/$map")
            .replace("/places/{id}", "/places/$place")
            .replace("/users/{id}", "/users/$owner")
            .replace("{token}", "$token");
        Self {
            method: method.parse().unwrap(),
            path,
            body,
        }
    }
}

/// What the owner reads back after each role's request.
pub struct Effect {
    pub request: Request,
    /// A JSON pointer into the reply. A value that is absent counts as null.
    pub pointer: &'static str,
    /// An array in the order of [`Statuses`].
    pub expected_values: Value,
}

pub struct Row {
    pub route: &'static str,
    pub expected_statuses: Statuses,
    pub request: Request,
    pub setup_requests: Vec<Request>,
    pub runs_forward: bool,
    pub effect: Option<Effect>,
}

impl Row {
    /// `route` is as in the OpenAPI document. The ids of a map, a place and a user are filled in.
    pub fn new(route: &'static str, expected_statuses: Statuses) -> Self {
        Self {
            route,
            expected_statuses,
            request: Request::parse(route, Body::Empty),
            setup_requests: Vec::new(),
            runs_forward: false,
            effect: None,
        }
    }

    /// Replaces the path, to fill in other parameters or to add a query.
    pub fn with_path(mut self, path: &str) -> Self {
        self.request.path = path.to_owned();
        self
    }

    pub fn with_json(mut self, body: Value) -> Self {
        self.request.body = Body::Json(body);
        self
    }

    pub fn with_photo(mut self) -> Self {
        self.request.body = Body::Photo;
        self
    }

    pub fn with_csv(mut self, text: &'static str) -> Self {
        self.request.body = Body::Csv(text);
        self
    }

    /// Runs the forward job that the setup created.
    pub fn with_finished_forward(mut self) -> Self {
        self.runs_forward = true;
        self
    }

    pub fn with_effect(
        mut self,
        route: &str,
        pointer: &'static str,
        expected_values: Value,
    ) -> Self {
        self.effect = Some(Effect {
            request: Request::parse(route, Body::Empty),
            pointer,
            expected_values,
        });
        self
    }

    /// A request that the owner sends first. The `id` in its reply becomes `$created`.
    pub fn with_setup(mut self, route: &str, body: Value) -> Self {
        self.setup_requests
            .push(Request::parse(route, Body::Json(body)));
        self
    }
}
