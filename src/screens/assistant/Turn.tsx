import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api';
import { PlaceCardSkeleton } from '../../components/place';
import { Button, Text } from '../../components/ui';
import { useAssistantReply, type AssistantRequest } from '../../hooks/useAssistantReply';
import { getErrorMessage } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../styles';
import { AssistantMessage } from './AssistantMessage';
import { PickCard } from './PickCard';

export interface Question extends AssistantRequest {
  /** Repeats the previous question without its area. */
  isWidened: boolean;
}

interface TurnProps {
  question: Question;
  /** Repeats `text` worldwide. Without it, the turn offers no wider search. */
  onWiden?(text: string): void;
}

/** One question and its answer. */
export function Turn({ question, onWiden }: TurnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: reply, error, isFetching, refetch } = useAssistantReply(question);

  function renderAnswer() {
    if (reply) return <Answer reply={reply} question={question} onWiden={onWiden} />;
    if (isFetching || !error) {
      return (
        <>
          <AssistantMessage text={t('assistant.searching')} />
          <PlaceCardSkeleton />
          <PlaceCardSkeleton />
        </>
      );
    }
    return (
      <AssistantMessage text={getErrorMessage(error)}>
        <Button
          compact
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void refetch()}
        />
      </AssistantMessage>
    );
  }

  return (
    <View style={styles.turn}>
      <View style={styles.bubble}>
        <Text color="onPrimary" userText selectable>
          {question.isWidened ? t('assistant.widen') : question.text}
        </Text>
      </View>
      {renderAnswer()}
    </View>
  );
}

function Answer({ reply, question, onWiden }: TurnProps & { reply: Schemas['AssistantReply'] }) {
  const { t } = useTranslation();
  const { cards, isPartial, textWithoutDestination } = reply;
  const destination = reply.destination ?? '';
  const areaWithoutDestination = question.position ? 'nearby' : 'worldwide';
  const area = destination === '' ? areaWithoutDestination : 'destination';

  if (cards.length === 0) {
    return (
      <AssistantMessage text={t(`assistant.noMatch.${area}`, { destination })}>
        {onWiden && area !== 'worldwide' && textWithoutDestination !== '' && (
          <Button
            compact
            variant="tonal"
            icon="earth"
            label={t('assistant.widen')}
            onPress={() => onWiden(textWithoutDestination)}
          />
        )}
      </AssistantMessage>
    );
  }
  const summaryKey = isPartial ? 'assistant.partialMatch' : (`assistant.found.${area}` as const);
  return (
    <>
      <AssistantMessage text={t(summaryKey, { count: cards.length, destination })} />
      {cards.map((card) => (
        <PickCard key={card.placeId} card={card} showsCountry={area === 'worldwide'} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  turn: { gap: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomEndRadius: 6,
    backgroundColor: colors.primary,
  },
}));
