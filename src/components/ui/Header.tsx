import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../styles';
import { BackButton } from './BackButton';
import { BrandGradient } from './BrandGradient';
import { CompactText, useIsLargeText } from './fontScale';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** The leading button. A tab's root screen passes `none`. */
  leading?: 'back' | 'close' | 'none';
  /** Controls at the end of the row. */
  actions?: ReactNode;
  /** Replaces the title, e.g. with a search field. */
  headerContent?: ReactNode;
}

/** Titles longer than this take the smaller heading style. */
const LONG_TITLE_LENGTH = 20;

export function Header({ title = '', leading = 'back', actions, headerContent }: HeaderProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <CompactText>
      <BrandGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        {leading !== 'none' && <BackButton kind={leading} />}
        <View style={styles.content}>
          {headerContent ??
            (title !== '' && (
              <Text
                accessibilityRole="header"
                variant={isLargeText || title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
                color="onHeader"
                userText
                numberOfLines={2}
              >
                {title}
              </Text>
            ))}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </BrandGradient>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
