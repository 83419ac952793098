import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Text } from '../../components/ui';
import { SCREEN_MARGIN, spacing } from '../../styles';
import { AssistantMark } from './AssistantMark';

const EXAMPLES = [
  { key: 'rooftop', icon: 'wine' },
  { key: 'pastry', icon: 'cafe' },
  { key: 'waterfall', icon: 'water' },
] as const;

/** The empty thread: what the assistant does, and examples that ask it in one tap. */
export function Welcome({ onSelectExample }: { onSelectExample(text: string): void }) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <AssistantMark size={64} />
        <Text variant="heading" align="center" accessibilityRole="header">
          {t('assistant.welcome.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('assistant.welcome.message')}
        </Text>
      </View>
      <ListGroup>
        {EXAMPLES.map(({ key, icon }) => {
          const text = t(`assistant.examples.${key}`);
          return (
            <ListRow key={key} icon={icon} title={text} onPress={() => onSelectExample(text)} />
          );
        })}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: SCREEN_MARGIN },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
