//! Uploads the fixtures of the media crate.

use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::client::{ApiClient, Reply, send_request};

pub fn read_media_fixture(name: &str) -> Vec<u8> {
    std::fs::read(format!("crates/media/tests/fixtures/{name}")).unwrap()
}

/// Every part claims to be a JPEG, because the server must go by the bytes.
fn build_part(bytes: Vec<u8>) -> Part {
    Part::bytes(bytes)
        .file_name("photo.jpg")
        .mime_str("image/jpeg")
        .unwrap()
}

pub fn build_file_form(bytes: Vec<u8>) -> Form {
    Form::new().part("file", build_part(bytes))
}

pub fn build_photo_form() -> Form {
    build_file_form(read_media_fixture("gps.jpg"))
}

pub fn build_video_form(fixture_name: &str) -> Form {
    build_file_form(read_media_fixture(fixture_name))
        .part("poster", build_part(read_media_fixture("gps.jpg")))
}

impl ApiClient {
    pub async fn put_form(&self, path: &str, form: Form) -> Reply {
        send_request(self.build_request(Method::PUT, path).multipart(form)).await
    }
}
