import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../api';
import { Avatar, Card, Text, Touchable } from '../../components/ui';
import { spacing } from '../../styles';

interface PersonCardProps {
  user: UserSummary;
  subtitle?: string;
  onPress?(): void;
  /** A button at the end of the card. */
  children: ReactNode;
}

export function PersonCard({ user, subtitle, onPress, children }: PersonCardProps) {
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
    <Card style={[styles.row, styles.card]}>
      {onPress ? (
        <Touchable
          accessibilityRole="link"
          accessibilityLabel={user.displayName}
          onPress={onPress}
          style={[styles.row, styles.fill]}
        >
          {identity}
        </Touchable>
      ) : (
        identity
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { padding: spacing.md },
  fill: { flex: 1 },
});
