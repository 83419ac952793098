import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../api';
import { Avatar, Card, Text, Touchable, useIsLargeText } from '../../components/ui';
import { spacing } from '../../styles';

interface PersonCardProps {
  user: UserSummary;
  subtitle?: string;
  onPress?(): void;
  /** A button at the end of the card. */
  children: ReactNode;
}

export function PersonCard({ user, subtitle, onPress, children }: PersonCardProps) {
  const isStacked = useIsLargeText();
  const identityStyle = [styles.row, !isStacked && styles.fill];
  const identity = (
    <>
      <Avatar user={user} size={44} />
      <View style={styles.fill}>
        <Text variant="bodyStrong" userText numberOfLines={2}>
          {user.displayName}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      {onPress ? (
        <Touchable
          accessibilityRole="link"
          accessibilityLabel={user.displayName}
          onPress={onPress}
          style={identityStyle}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
});
