use fondmap_server::geocoding::{ImportMode, import_gazetteer};

use super::*;

fn build_row(id: u32, name: &str) -> String {
    format!("{id}\t{name}\t\t\t38.7\t-9.1\tP\tPPL\tPT\t\t\t\t\t\t50000\t\t\t\t\n")
}

async fn import(server: &TestServer, content: &str, mode: ImportMode) -> anyhow::Result<()> {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    import_gazetteer(&server.pool, vec![file.path().to_owned()], mode, |_| {})
        .await
        .map(drop)
}

async fn list_names(server: &TestServer) -> Vec<String> {
    let query = sqlx::query_scalar("SELECT names[1] FROM gazetteer_entries ORDER BY id");
    query.fetch_all(&server.pool).await.unwrap()
}

#[tokio::test]
async fn imported_entry_is_suggested() {
    let server = TestServer::start().await;
    import(&server, &build_row(1, "Almada"), ImportMode::Merge)
        .await
        .unwrap();
    let reply = server.guest().get("/geocode?query=alm").await.expect_ok();
    assert_eq!(collect_strings(&reply["items"], "name"), ["Almada"]);
}

#[tokio::test]
async fn repeated_import_updates_without_duplicates() {
    let server = TestServer::start().await;
    import(
        &server,
        &(build_row(1, "Almada") + &build_row(2, "Oeiras")),
        ImportMode::Merge,
    )
    .await
    .unwrap();
    import(
        &server,
        &build_row(1, "Cacilhas").repeat(2),
        ImportMode::Merge,
    )
    .await
    .unwrap();
    assert_eq!(list_names(&server).await, ["Cacilhas", "Oeiras"]);
}

#[tokio::test]
async fn replace_deletes_entries_that_the_files_lack() {
    let server = start_server([build_venue("Closed", PORTO)]).await;
    import(&server, &build_row(1, "Almada"), ImportMode::Replace)
        .await
        .unwrap();
    assert_eq!(list_names(&server).await, ["Almada"]);
}

#[tokio::test]
async fn failed_replace_deletes_nothing() {
    let server = start_server([build_venue("Open", PORTO)]).await;
    let result = import(
        &server,
        &(build_row(1, "Almada") + "2\ttruncated"),
        ImportMode::Replace,
    )
    .await;
    assert!(
        result
            .unwrap_err()
            .to_string()
            .contains("line 2: expected 19 columns")
    );
    assert_eq!(list_names(&server).await, ["Open"]);
}
