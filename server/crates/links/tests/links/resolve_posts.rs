use fondmap_links::{Content, Post, ResolveError};
use serde_json::{Value, json};

use crate::support::{MockFetcher, assert_position};

const INSTAGRAM_LINK: &str = "https://www.instagram.com/reel/Abc/";
const TIKTOK_LINK: &str = "https://www.tiktok.com/@maya/photo/74001";
const YOUTUBE_LINK: &str = "https://youtube.com/shorts/abcdefghijk";

fn create_description_page(description: &str) -> String {
    format!("<meta property='og:description' content='{description}'>")
}

fn create_tiktok_page(detail: Value) -> String {
    let data = json!({"__DEFAULT_SCOPE__": {"webapp.video-detail": detail}});
    format!(
        "<script id='__UNIVERSAL_DATA_FOR_REHYDRATION__' type='application/json'>{data}</script>"
    )
}

async fn resolve_post(fetcher: &MockFetcher, text: &str) -> Post {
    match fetcher.resolve(text).await {
        Ok(Content::Post(_, post)) => post,
        result => panic!("expected a post, got {result:?}"),
    }
}

#[tokio::test]
async fn reads_an_instagram_description_with_or_without_counts() {
    for prefix in [
        "16K likes, 2,488 comments - maya on May 2, 2026",
        "maya on May 2, 2026",
        "maya ב-2 במאי 2026",
    ] {
        let page = create_description_page(&format!(
            "{prefix}: &quot;Try: &quot;this&quot;\n&#x1f4cd; Lello&quot;."
        ));
        let post = resolve_post(
            &MockFetcher::default().with_body("/p/Abc/", page),
            INSTAGRAM_LINK,
        )
        .await;
        assert_eq!(post.text, "Try: \"this\"\n📍 Lello");
    }
}

#[tokio::test]
async fn reads_an_instagram_location_tag() {
    let media = json!({"if_not_gated_logged_out": {"caption": {"text": "Books"}, "location": {"name": "Lello", "lat": 41.1, "lng": -8.6}}});
    let fetcher =
        MockFetcher::default().with_body("/p/Abc/", format!("<script data-sjs>{media}</script>"));
    let tag = resolve_post(&fetcher, INSTAGRAM_LINK)
        .await
        .location_tag
        .unwrap();
    assert_eq!(tag.name, "Lello");
    assert_position(tag.position, 41.1, -8.6);
}

#[tokio::test]
async fn reads_the_instagram_embed_without_the_user_name_and_comments() {
    let page = "<div class='Caption'><a class='CaptionUsername'>maya</a><br>One<br><a>@two</a>\
                <div class='CaptionComments'>View all</div></div>";
    let fetcher = MockFetcher::default().with_body("/embed/captioned/", page);
    assert_eq!(
        resolve_post(&fetcher, INSTAGRAM_LINK).await.text,
        "One\n@two"
    );
}

#[tokio::test]
async fn reads_the_escaped_json_of_an_instagram_embed() {
    let context = json!({"gql_data": {"shortcode_media": {"edge_media_to_caption": {"edges": [{"node": {"text": "Lello"}}]}}}});
    let page = format!(
        "<script>init({})</script>",
        json!({"contextJSON": context.to_string()})
    );
    assert_eq!(
        resolve_post(
            &MockFetcher::default().with_body("/embed/", page),
            INSTAGRAM_LINK
        )
        .await
        .text,
        "Lello"
    );
}

#[tokio::test]
async fn follows_an_instagram_share_token_instead_of_using_it_as_a_shortcode() {
    let fetcher = MockFetcher::default()
        .with_redirect("/share/reel/Token/", INSTAGRAM_LINK)
        .with_body(
            "/p/Abc/",
            create_description_page("maya on May 2: \"Lello\"."),
        );
    let Ok(Content::Post(link, _)) = fetcher
        .resolve("https://www.instagram.com/share/reel/Token")
        .await
    else {
        panic!("expected a post");
    };
    assert_eq!(link.id, "Abc");
}

#[tokio::test]
async fn does_not_take_the_instagram_login_page_as_a_caption() {
    let fetcher = MockFetcher::default()
        .with_body(
            "/accounts/login/",
            create_description_page("Welcome back: \"Sign in\"."),
        )
        .with_redirect("/p/Abc/", "/accounts/login/");
    assert_eq!(
        fetcher.resolve(INSTAGRAM_LINK).await,
        Err(ResolveError::Unreadable)
    );
}

#[tokio::test]
async fn reads_the_caption_stickers_and_location_of_a_tiktok_post() {
    let item = json!({"desc": "Porto", "stickersOnItem": [{"stickerText": ["1. Lello"]}], "poi": {"name": "Ribeira", "city": "Porto"}});
    let page = create_tiktok_page(json!({"statusCode": 0, "itemInfo": {"itemStruct": item}}));
    let post = resolve_post(
        &MockFetcher::default().with_body("/video/74001", page),
        TIKTOK_LINK,
    )
    .await;
    let tag = post.location_tag.unwrap();
    assert_eq!(
        (
            post.text.as_str(),
            tag.name.as_str(),
            tag.address.as_deref()
        ),
        ("Porto\n1. Lello", "Ribeira", Some("Porto"))
    );
}

#[tokio::test]
async fn falls_back_to_oembed_when_a_tiktok_page_has_no_item() {
    let fetcher = MockFetcher::default()
        .with_body("/oembed", json!({"title": "Lello"}))
        .with_body("/video/", create_tiktok_page(json!({"statusCode": 0})));
    assert_eq!(resolve_post(&fetcher, TIKTOK_LINK).await.text, "Lello");
}

#[tokio::test]
async fn reports_a_private_tiktok_post_as_unreadable() {
    let fetcher = MockFetcher::default()
        .with_body("/oembed", json!({"embed_product_id": "74001"}))
        .with_body("/video/", create_tiktok_page(json!({"statusCode": 10216})));
    assert_eq!(
        fetcher.resolve(TIKTOK_LINK).await,
        Err(ResolveError::Unreadable)
    );
}

#[tokio::test]
async fn reads_the_title_and_description_of_a_youtube_video() {
    let player = json!({"videoDetails": {"title": "Porto", "shortDescription": "Lello };"}});
    let page = format!(
        "<script>window.ytInitialPlayerResponse = null; var ytInitialPlayerResponse = {player};var a</script>"
    );
    assert_eq!(
        resolve_post(
            &MockFetcher::default().with_body("/watch", page),
            YOUTUBE_LINK
        )
        .await
        .text,
        "Porto\nLello };"
    );
}

#[tokio::test]
async fn reports_a_plain_text_oembed_reply_as_unreadable() {
    let fetcher = MockFetcher::default().with_body("/oembed", "Forbidden");
    assert_eq!(
        fetcher.resolve(YOUTUBE_LINK).await,
        Err(ResolveError::Unreadable)
    );
}
