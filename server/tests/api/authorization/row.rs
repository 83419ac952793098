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

pub struct Row {
    pub route: &'static str,
    pub expected_statuses: Statuses,
    pub request: Request,
    pub setup_requests: Vec<Request>,
}

impl Row {
    /// `route` is as in the OpenAPI document. The ids of a map, a place and a user are filled in.
    pub fn new(route: &'static str, expected_statuses: Statuses) -> Self {
        Self {
            route,
            expected_statuses,
            request: Request::parse(route, Body::Empty),
            setup_requests: Vec::new(),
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

    /// A request that the owner sends first. The `id` in its reply becomes `$created`.
    pub fn with_setup(mut self, route: &str, body: Value) -> Self {
        self.setup_requests
            .push(Request::parse(route, Body::Json(body)));
        self
    }
}
