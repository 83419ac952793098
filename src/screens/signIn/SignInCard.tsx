import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandGradient, Card, Icon, Text } from '../../components/ui';
import { radii, spacing, type IconName } from '../../styles';

interface SignInCardProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInCard({ icon, title, message, children }: SignInCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <BrandGradient style={styles.iconTile}>
          <Icon name={icon} size={28} color="onHeader" />
        </BrandGradient>
        <Text accessibilityRole="header" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20 },
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  iconTile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
  },
});
