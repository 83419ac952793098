//! Follows, likes, comments, activity and reports.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::define_text_type;
use crate::models::place::Place;
use crate::models::user::{Creator, UserSummary};

define_text_type!(CommentText, 1, 500);
define_text_type!(ReportDetails, 0, 500);

/// A place with what people, and the viewer, have done with it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceDetail {
    #[serde(flatten)]
    pub place: Place,
    pub like_count: i32,
    pub comment_count: i32,
    pub is_liked: bool,
    pub is_creator_followed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatorProfile {
    #[serde(flatten)]
    pub creator: Creator,
    pub follower_count: i32,
    pub following_count: i64,
    pub is_followed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    pub id: Uuid,
    pub place_id: Uuid,
    /// The top-level comment of a reply's thread.
    #[schema(required)]
    pub parent_id: Option<Uuid>,
    pub author: UserSummary,
    pub text: String,
    pub created_at: DateTime<Utc>,
    /// Whether the viewer wrote the comment or owns the place.
    pub can_delete: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CommentInput {
    /// A client-generated id makes the request safe to repeat.
    pub id: Option<Uuid>,
    pub text: CommentText,
    /// The comment to reply to, at either level of a thread.
    pub parent_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "activity_kind", rename_all = "snake_case")]
pub enum ActivityKind {
    Follow,
    Like,
    Comment,
    Reply,
    NewMap,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Activity {
    /// Greater for newer entries.
    pub id: i64,
    pub kind: ActivityKind,
    pub actor: UserSummary,
    #[schema(required)]
    pub map_id: Option<Uuid>,
    #[schema(required)]
    pub place_id: Option<Uuid>,
    /// The map's title or the place's name.
    #[schema(required)]
    pub target_name: Option<String>,
    #[schema(required)]
    pub comment_text: Option<String>,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

/// Totals for one of the caller's maps. They never say who saved or visited.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapStatistics {
    pub map_id: Uuid,
    pub title: String,
    pub country_code: String,
    /// Other users who saved the map.
    pub save_count: i64,
    /// Saves of single places of the map by other users.
    pub place_save_count: i64,
    pub visit_count: i64,
    pub like_count: i64,
    pub booking_tap_count: i64,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_target_kind", rename_all = "lowercase")]
pub enum ReportTargetKind {
    User,
    Map,
    Place,
    Comment,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_reason", rename_all = "lowercase")]
pub enum ReportReason {
    Spam,
    Harassment,
    Inappropriate,
    Misleading,
    Other,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportInput {
    pub target_kind: ReportTargetKind,
    pub target_id: Uuid,
    pub reason: ReportReason,
    pub details: Option<ReportDetails>,
}
