import { Text as NativeText } from 'react-native';

import type { Schemas } from '../../api';
import { PlaceCard } from '../../components/place';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { getCountryName } from '../../i18n';
import { useTheme } from '../../styles';
import { detectDirection } from '../../utils/text';

/** Enough for the server's 200-character passage on a narrow phone. */
const REASON_LINE_COUNT = 10;
const QUOTES = { ltr: ['“', '”'], rtl: ['״', '״'] } as const;

interface PickCardProps {
  card: Schemas['AssistantCard'];
  showsCountry: boolean;
}

/** A place with the passage of its note that matched, and the matching words highlighted. */
export function PickCard({ card: { place, reason, highlights }, showsCountry }: PickCardProps) {
  const { colors } = useTheme();
  const openPlace = useOpenPlace();
  const [openingQuote, closingQuote] = QUOTES[detectDirection(reason) ?? 'ltr'];
  const segments = highlights.flatMap(({ start, end }, index) => [
    reason.slice(highlights[index - 1]?.end ?? 0, start),
    <NativeText key={start} testID="highlight" style={{ backgroundColor: colors.accentContainer }}>
      {reason.slice(start, end)}
    </NativeText>,
  ]);
  return (
    <PlaceCard
      place={place}
      subtitle={showsCountry && place.countryCode ? getCountryName(place.countryCode) : undefined}
      note={[openingQuote, ...segments, reason.slice(highlights.at(-1)?.end ?? 0), closingQuote]}
      noteLineCount={REASON_LINE_COUNT}
      onPress={() => openPlace(place)}
    />
  );
}
