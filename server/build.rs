fn main() {
    // `sqlx::migrate!` embeds the directory but does not notice new files by itself.
    println!("cargo:rerun-if-changed=migrations");
}
