use fondmap_dev::local_s3::LocalS3;
use fondmap_dev::mail_sink::MailSink;
use fondmap_dev::variables::build_variables;
use fondmap_server::config::Config;

/// The error for an otherwise valid configuration in which `name` has `value`.
async fn get_configuration_error(name: &str, value: &str) -> String {
    let directory = tempfile::tempdir().unwrap();
    let s3 = LocalS3::start(directory.path()).await.unwrap();
    let mail = MailSink::start(|_| {}).await.unwrap();
    let mut variables = build_variables("postgres:///unused", "https://example.com", &s3, &mail);
    Config::from_variables(variables.set(name, value))
        .err()
        .unwrap()
        .to_string()
}

#[tokio::test]
async fn a_missing_variable_is_named() {
    assert_eq!(
        get_configuration_error("S3_BUCKET", "").await,
        "S3_BUCKET must be set"
    );
}

#[tokio::test]
async fn a_weak_secret_key_is_refused() {
    for key in ["short", &"ab".repeat(32)] {
        assert!(
            get_configuration_error("SECRET_KEY", key)
                .await
                .starts_with("SECRET_KEY must")
        );
    }
}

#[tokio::test]
async fn a_public_url_with_a_path_is_refused() {
    let error = get_configuration_error("PUBLIC_URL", "https://example.com/api").await;
    assert!(error.starts_with("PUBLIC_URL must"));
}
