import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, useTheme, type ColorName, type IconName } from '../../styles';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: { fill: null, content: 'text' },
  header: { fill: 'headerControl', content: 'onHeader' },
  floating: { fill: 'surface', content: 'text' },
  media: { fill: 'mediaControl', content: 'onMedia' },
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** `header` lies on the gradient, `floating` on a map and `media` on a photo. */
  variant?: keyof typeof variants;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors, shadows } = useTheme();
  const { fill, content } = variants[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        variant === 'floating' && { boxShadow: shadows.floating },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
