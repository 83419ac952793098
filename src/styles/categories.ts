import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Category } from '../api/types';
import { fillGradients, fills, type FillName, type Gradient } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface CategoryStyle {
  icon: IconName;
  color: string;
  gradient: Gradient;
}

function createCategoryStyle(icon: IconName, fillName: FillName): CategoryStyle {
  return { icon, color: fills[fillName], gradient: fillGradients[fillName] };
}

const categoryStyles: Record<Category, CategoryStyle> = {
  cafe: createCategoryStyle('cafe', 'bronze'),
  food: createCategoryStyle('restaurant', 'terracotta'),
  bar: createCategoryStyle('wine', 'plum'),
  sight: createCategoryStyle('business', 'teal'),
  viewpoint: createCategoryStyle('binoculars', 'teal'),
  nature: createCategoryStyle('leaf', 'green'),
  beach: createCategoryStyle('umbrella', 'green'),
  stay: createCategoryStyle('bed', 'blue'),
  culture: createCategoryStyle('color-palette', 'berry'),
  shopping: createCategoryStyle('bag-handle', 'indigo'),
  activity: createCategoryStyle('bicycle', 'amber'),
  other: createCategoryStyle('location', 'slate'),
};

/** Every category, in display order. */
export const categories = Object.keys(categoryStyles) as Category[];

export function getCategoryStyle(category: Category | null | undefined): CategoryStyle {
  return categoryStyles[category ?? 'other'];
}
