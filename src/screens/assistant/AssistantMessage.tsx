import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { spacing } from '../../styles';
import { AssistantMark } from './AssistantMark';

/** A line from the assistant, which screen readers announce. `children` are its actions. */
export function AssistantMessage({ text, children }: { text: string; children?: ReactNode }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View style={styles.row}>
      <AssistantMark size={32} />
      <View style={styles.content}>
        <Text>{text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.md, paddingTop: 5 },
});
