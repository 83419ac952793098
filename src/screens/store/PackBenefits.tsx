import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components/ui';
import { spacing } from '../../styles';

const BENEFITS = ['posts', 'freeFirst', 'noCharge', 'mapLinks'] as const;

/** The rules by which forwards are spent. */
export function PackBenefits() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={20} color="success" />
          <Text variant="caption" style={styles.text}>
            {t(`store.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
