import type { Category } from '../../api';
import type { PinMark } from '../../components/map/MarkerViews';
import type { FillName, IconName } from '../../styles';

/** A pin of the picture. `x` and `y` are percentages from its start and top edges. */
export interface PicturePin {
  x: number;
  y: number;
  category: Category;
  number?: number;
  mark?: PinMark;
  isSelected?: boolean;
}

export interface WelcomeStep {
  name: 'discover' | 'collect' | 'travel';
  icon: IconName;
  fillName: FillName;
  pins: PicturePin[];
}

export const welcomeSteps = [
  {
    name: 'discover',
    icon: 'cafe',
    fillName: 'bronze',
    pins: [
      { x: 50, y: 58, category: 'cafe', isSelected: true },
      { x: 17, y: 30, category: 'nature' },
      { x: 76, y: 28, category: 'food' },
      { x: 45, y: 14, category: 'viewpoint' },
      { x: 20, y: 70, category: 'bar' },
      { x: 85, y: 68, category: 'culture' },
    ],
  },
  {
    name: 'collect',
    icon: 'paper-plane',
    fillName: 'berry',
    pins: [
      { x: 24, y: 58, category: 'food', mark: 'saved', isSelected: true },
      { x: 51, y: 24, category: 'viewpoint', mark: 'saved', isSelected: true },
      { x: 76, y: 66, category: 'bar', mark: 'saved', isSelected: true },
    ],
  },
  {
    name: 'travel',
    icon: 'footsteps',
    fillName: 'green',
    pins: [
      { x: 17, y: 72, category: 'cafe', number: 1, mark: 'visited' },
      { x: 36, y: 26, category: 'nature', number: 2, mark: 'visited' },
      { x: 60, y: 62, category: 'sight', number: 3, isSelected: true },
      { x: 83, y: 28, category: 'bar', number: 4 },
    ],
  },
] as const satisfies WelcomeStep[];
