export * from './SaveButtons';
export * from './SyncBadge';
export * from './VisitedControls';
export * from './VisitedProgress';
