import type { Category } from '../../api';
import { getCategoryStyle, useTheme } from '../../styles';

/** Returns a function that gives a category's colour for an icon on the current surface. */
export function useCategoryTint(): (category: Category) => string {
  const { scheme } = useTheme();
  return (category) => {
    const { color, gradient } = getCategoryStyle(category);
    return scheme === 'dark' ? gradient[0] : color;
  };
}
