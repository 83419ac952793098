use actix_web::{get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db;
use crate::db::nearby::NearbySearch;
use crate::error::ApiResult;
use crate::http::input::ValidQuery;
use crate::models::feed::FEED_PAGE_SIZE;
use crate::models::geo::{Coordinates, Latitude, Longitude};
use crate::models::page::Page;
use crate::models::social::PlaceDetail;
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_feed);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct FeedQuery {
    #[param(value_type = Option<f64>, minimum = -90, maximum = 90)]
    lat: Option<Latitude>,
    #[param(value_type = Option<f64>, minimum = -180, maximum = 180)]
    lng: Option<Longitude>,
    /// The `nextCursor` of the previous page, which had the same position.
    cursor: Option<String>,
}

/// Lists public places that have media. With a position: by distance, within 25 km. Without one:
/// newest first, alternating creators. The position is neither stored nor logged.
#[utoipa::path(
    params(FeedQuery),
    responses((status = 200, description = "A page of places", body = Page<PlaceDetail>))
)]
#[get("/feed")]
async fn get_feed(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidQuery(query): ValidQuery<FeedQuery>,
) -> ApiResult<web::Json<Page<PlaceDetail>>> {
    let cursor = query.cursor.as_deref();
    let page = match Coordinates::from_optional_fields(query.lat, query.lng)? {
        Some(center) => {
            let search = NearbySearch {
                center,
                category: None,
                requires_media: true,
                page_size: FEED_PAGE_SIZE,
                cursor,
            };
            db::nearby::find_nearby_places(&state, &viewer, search).await?
        }
        None => db::feed::load_worldwide_page(&state, &viewer, cursor).await?,
    };
    let items = db::social::likes::load_place_details(&state.pool, &viewer, page.items).await?;
    Ok(web::Json(Page {
        items,
        next_cursor: page.next_cursor,
    }))
}
