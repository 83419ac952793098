export * from './CommentsSheet';
export * from './FollowButton';
export * from './placeActions';
export * from './PlaceSocialTiles';
export * from './SafetyButton';
