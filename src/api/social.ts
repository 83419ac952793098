import type { RequestTime } from './requestTime';
import type { Place, Schemas } from './types';

export type Activity = Schemas['Activity'];
export type CreatorProfile = Schemas['CreatorProfile'] & RequestTime;
export type MapStatistics = Schemas['MapStatistics'];
export type PlaceComment = Schemas['Comment'];
export type PlaceDetail = Schemas['PlaceDetail'] & RequestTime;
export type ReportReason = Schemas['ReportReason'];
export type ReportTargetKind = Schemas['ReportTargetKind'];

/** A place from a list or from the offline cache has no totals until its own request returns. */
export type PlaceWithTotals = Place & Partial<Omit<PlaceDetail, keyof Place>>;
