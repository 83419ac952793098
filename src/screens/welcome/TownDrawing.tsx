import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../styles';
import { mapColors } from '../../styles/mapColors';

const PARKS = [
  'M-10 150 70 128l58 52-18 84-120 26Z',
  'M292 40l84-18 34 78-96 34Z',
  'M196 300l66-12 14 48-70 16Z',
].join('');
const BLOCKS = [
  'M140 76l56-14 14 62-58 14Z',
  'M222 136l66-14 16 62-70 16Z',
  'M150 216l62-14 12 60-66 14Z',
  'M326 212l70-18 10 66-66 14Z',
  'M20 40l70-16 12 62-74 18Z',
].join('');
const STREETS = [
  'M-10 46 400-50M-10 122 400 22M120 146l290-66M130 212l280-66M-10 306l420-76M40 360l370-56',
  'M10-10l18 126M98-10l34 190-16 110 14 110M190-10l46 290M268-10l70 370M350-10l56 250',
  'M44 296l14 110M180 274l16 120M270 256l22 110',
].join('');
const AVENUE = 'M-10 232C90 250 150 190 220 200s110 70 190 60M236 200c10 100 40 200 30 340';
const RIVER = 'M-30 400c90-50 150 30 250 10s120-70 210-50';

/** A decorative town in the basemap's colours, which covers its parent. */
export function TownDrawing() {
  const colors = mapColors[useTheme().scheme];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 520"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={520} fill={colors.land} />
      <Path d={PARKS} fill={colors.park} />
      <Path d={BLOCKS} fill={colors.building} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={STREETS} stroke={colors.road} strokeWidth={6} />
        <Path d={RIVER} stroke={colors.water} strokeWidth={76} />
        <Path d={AVENUE} stroke={colors.road} strokeWidth={14} />
        <Path d={AVENUE} stroke={colors.highway} strokeWidth={8} />
      </G>
    </Svg>
  );
}
