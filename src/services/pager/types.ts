import type { ComponentType, ReactNode } from 'react';

export interface PagerProps {
  pageCount: number;
  /** The page shown on mount. Change the pager's `key` to move it. */
  initialIndex: number;
  /** May be called for pages that are far from the visible one; return null for those. */
  renderPage(index: number): ReactNode;
  onIndexChange(index: number): void;
}

/** Fills its parent and swipes vertically, one page at a time. */
export type PagerComponent = ComponentType<PagerProps>;
