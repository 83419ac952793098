import { StyleSheet } from 'react-native';

import { BrandGradient, Icon } from '../../components/ui';
import { radii } from '../../styles';

/** The assistant's avatar: sparkles on the brand gradient. */
export function AssistantMark({ size }: { size: number }) {
  return (
    <BrandGradient aria-hidden style={[styles.mark, { width: size, height: size }]}>
      <Icon name="sparkles" size={size / 2} color="onHeader" />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
