export * from './ActionTile';
export * from './CategoryLabel';
export * from './PlaceCard';
export * from './TravelTime';
export * from './useCategoryTint';
