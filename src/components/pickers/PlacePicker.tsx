import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Category } from '../../api';
import { countryPositions } from '../../constants/countryPositions';
import { useReverseGeocode, type GeocodeResult } from '../../hooks/useGeocode';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../styles';
import type { Camera } from '../../utils/geo/camera';
import type { Coordinates } from '../../utils/geo/coordinates';
import { PLACE_ZOOM, PlaceMap, WORLD_CAMERA, type MapPin, type PlaceMapHandle } from '../map';
import { Button, CompactText, Header, IconButton, Overlay, SearchField, Text } from '../ui';
import { GeocodeResults } from './GeocodeResults';

/** `name`, `address` and `category` are null for a dropped pin with no suggestion. */
export interface PickedPlace extends Coordinates {
  name: string | null;
  address: string | null;
  category: Category | null;
}

interface PlacePickerProps {
  title: string;
  initialQuery?: string;
  /** Where the map starts, and around which the search prefers places. */
  near?: Coordinates;
  /** Without `near`, the map starts on this country, and search results in it come first. */
  countryCode?: string;
  initialPlace?: PickedPlace;
  /** Drawn for orientation. Memoize the array. */
  otherPins?: readonly MapPin[];
  /** Names a dropped pin after the nearest gazetteer entry. */
  suggestsName?: boolean;
  onPick: (place: PickedPlace) => void;
  onClose: () => void;
}

const NEIGHBORHOOD_ZOOM = 14;
const COUNTRY_ZOOM = 7;
const NO_PINS: MapPin[] = [];

function getCountryCamera(countryCode = ''): Camera {
  const position = countryPositions[countryCode];
  if (!position) return WORLD_CAMERA;
  const [lat, lng] = position;
  return { center: { lat, lng }, zoom: COUNTRY_ZOOM };
}

/** Covers its screen while the user searches the geocoder or drops a pin. */
export function PlacePicker(props: PlacePickerProps) {
  return (
    <Overlay>
      <CompactText>
        <PlacePickerContent {...props} />
      </CompactText>
    </Overlay>
  );
}

function PlacePickerContent({
  title,
  initialQuery = '',
  near,
  countryCode,
  initialPlace,
  otherPins = NO_PINS,
  suggestsName = false,
  onPick,
  onClose,
}: PlacePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<PlaceMapHandle>(null);
  const [query, setQuery] = useState(initialQuery);
  const [areResultsShown, setAreResultsShown] = useState(true);
  const [pin, setPin] = useState(initialPlace ?? null);
  const { data: suggestion, isLoading: isSuggesting } = useReverseGeocode(
    suggestsName && pin?.name === null ? pin : null,
  );
  // A suggestion names the pin and does not move it.
  const place =
    pin && suggestion
      ? {
          ...pin,
          name: suggestion.name,
          address: suggestion.address,
          category: suggestion.category,
        }
      : pin;
  const startZoom = initialPlace ? PLACE_ZOOM : NEIGHBORHOOD_ZOOM;
  useHardwareBack(onClose);

  function showPlace(nextPlace: PickedPlace) {
    Keyboard.dismiss();
    setAreResultsShown(false);
    setPin(nextPlace);
  }

  function selectResult({ name, address, category, lat, lng }: GeocodeResult) {
    showPlace({ name, address, category, lat, lng });
    mapRef.current?.moveCamera({ center: { lat, lng }, zoom: PLACE_ZOOM });
  }

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.screen]}
    >
      <Header
        title={title}
        leading="none"
        actions={
          <IconButton
            icon="close"
            variant="header"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        }
      />
      <View style={styles.body}>
        <PlaceMap
          ref={mapRef}
          points={otherPins}
          initialCamera={near ? { center: near, zoom: startZoom } : getCountryCamera(countryCode)}
          draftPin={pin}
          onDraftPinChange={({ lat, lng }) =>
            showPlace({ name: null, address: null, category: null, lat, lng })
          }
        />
        <View style={styles.search}>
          <SearchField
            placeholder={t('pickers.place.searchPlaceholder')}
            value={query}
            onChangeText={(text) => {
              setQuery(text);
              setAreResultsShown(true);
            }}
            onFocus={() => setAreResultsShown(true)}
          />
          {areResultsShown && query.trim() !== '' && (
            <GeocodeResults
              query={query}
              near={near}
              countryCode={near ? undefined : countryCode}
              onSelect={selectResult}
            />
          )}
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <View>
          <Text variant="bodyStrong" userText numberOfLines={2}>
            {place ? place.name || t('pickers.place.droppedPin') : t('pickers.place.prompt')}
          </Text>
          <Text variant="caption" color="textSecondary" userText numberOfLines={2}>
            {place ? (place.address ?? t('pickers.place.adjustHint')) : t('pickers.place.dropHint')}
          </Text>
        </View>
        <Button
          label={t('pickers.place.confirm')}
          disabled={!place}
          loading={isSuggesting}
          onPress={() => place && onPick(place)}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  body: { flex: 1 },
  search: { maxHeight: '80%', gap: spacing.sm, padding: SCREEN_MARGIN, pointerEvents: 'box-none' },
  footer: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
