import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { Notice } from '../../components/feedback';
import { Chip, ChipRow, IconButton, Screen } from '../../components/ui';
import { SCREEN_MARGIN, spacing } from '../../styles';
import { Composer } from './Composer';
import { Thread } from './Thread';
import type { Question } from './Turn';
import { useNearMe } from './useNearMe';
import { Welcome } from './Welcome';

const SUGGESTIONS = ['sunset', 'breakfast', 'coffee', 'wine', 'garden', 'museum'] as const;

export function AssistantScreen() {
  const { t } = useTranslation();
  const [questions, setQuestions] = useState<Question[]>([]);
  const nearMe = useNearMe();
  const hasQuestions = questions.length > 0;

  function addQuestion(question: Question) {
    Keyboard.dismiss();
    nearMe.dismissProblem();
    setQuestions((previous) => [...previous, question]);
  }

  function askQuestion(text: string) {
    addQuestion({ text, position: nearMe.position, isWidened: false });
  }

  const clearButton = (
    <IconButton
      icon="create-outline"
      variant="header"
      accessibilityLabel={t('assistant.newChat')}
      onPress={() => setQuestions([])}
    />
  );
  const footer = (
    <>
      {nearMe.problem && (
        <Notice tone="accent" icon="location" message={t(`location.${nearMe.problem}.message`)} />
      )}
      <ChipRow style={styles.chips}>
        <Chip
          label={t('assistant.nearMe')}
          icon={nearMe.position ? 'navigate' : 'navigate-outline'}
          leading={nearMe.isLocating ? <ActivityIndicator size={16} /> : undefined}
          selected={nearMe.position !== null}
          onPress={nearMe.toggle}
        />
        {SUGGESTIONS.map((key) => t(`assistant.suggestions.${key}`)).map((text) => (
          <Chip key={text} label={text} onPress={() => askQuestion(text)} />
        ))}
      </ChipRow>
      <Composer onSend={askQuestion} />
    </>
  );

  return (
    <Screen title={t('assistant.title')} actions={hasQuestions && clearButton} footer={footer}>
      {hasQuestions ? (
        <Thread
          questions={questions}
          onWiden={(text) => addQuestion({ text, position: null, isWidened: true })}
        />
      ) : (
        <Welcome onSelectExample={askQuestion} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -spacing.xs },
});
