import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '../../../components/ui';
import { isolateLeftToRight } from '../../../utils/text';

interface PageCounterProps {
  index: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

/** "2 / 6", left-to-right in every language. Renders nothing for a single page. */
export function PageCounter({ index, total, style }: PageCounterProps) {
  if (total < 2) return null;
  return <Badge tone="media" label={isolateLeftToRight(`${index + 1} / ${total}`)} style={style} />;
}
