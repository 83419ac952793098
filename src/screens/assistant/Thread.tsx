import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_MARGIN } from '../../styles';
import { Turn, type Question } from './Turn';

interface ThreadProps {
  /** Only ever appended to, so an index identifies a question. */
  questions: Question[];
  onWiden(text: string): void;
}

/** The last turn is at least as tall as the viewport, so that its question can scroll to the top. */
export function Thread({ questions, onWiden }: ThreadProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  function scrollToTurn({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      {questions.map((question, index) => {
        const isLast = index === questions.length - 1;
        return (
          <View
            key={index}
            onLayout={isLast ? scrollToTurn : undefined}
            style={[styles.turn, isLast && { minHeight: viewportHeight }]}
          >
            <Turn question={question} onWiden={isLast ? onWiden : undefined} />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ turn: { padding: SCREEN_MARGIN } });
