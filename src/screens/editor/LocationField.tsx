import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapDetail } from '../../api';
import type { PlaceInput } from '../../api/maps';
import { PlaceMap } from '../../components/map';
import { PlacePicker, type PickedPlace } from '../../components/pickers/PlacePicker';
import { Card, ListRow } from '../../components/ui';
import type { PlaceValues } from './schemas';

interface LocationFieldProps<Output> {
  form: UseFormReturn<PlaceValues, unknown, Output>;
  map: MapDetail;
  placeId: string;
}

/** The place's pin. A place without a position starts in the picker. */
export function LocationField<Output extends PlaceInput>({
  form,
  map,
  placeId,
}: LocationFieldProps<Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [suggestedName, setSuggestedName] = useState('');
  const [lat, lng, category, name] = useWatch({
    control: form.control,
    name: ['lat', 'lng', 'category', 'name'],
  });
  const pins = useMemo(
    () => (lat === null || lng === null ? [] : [{ id: placeId, name: '', lat, lng, category }]),
    [placeId, lat, lng, category],
  );
  const otherPlaces = useMemo(
    () => map.places.filter((place) => place.id !== placeId),
    [map.places, placeId],
  );
  const [pin] = pins;
  // A place that the user has named or saved takes nothing from a venue beside its moved pin.
  const keepsName = name !== '' && name !== suggestedName;

  function applyPlace(picked: PickedPlace) {
    const values = form.getValues();
    if (!keepsName) setSuggestedName(picked.name ?? '');
    form.reset({
      ...values,
      lat: picked.lat,
      lng: picked.lng,
      address: picked.address ?? (keepsName ? values.address : ''),
      ...(!keepsName && { name: picked.name ?? '', category: picked.category ?? values.category }),
    });
    setIsPickerOpen(false);
  }

  return (
    <>
      {pin && (
        <Card padded={false}>
          <PlaceMap isStatic points={pins} style={styles.map} />
          <ListRow
            icon="location"
            title={t('editor.place.changeLocation')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      )}
      {(isPickerOpen || !pin) && (
        <PlacePicker
          suggestsName={!keepsName}
          title={t(pin ? 'editor.place.changeLocation' : 'editor.addPlace')}
          near={pin ?? otherPlaces.at(-1)}
          countryCode={map.countryCode}
          otherPins={otherPlaces}
          initialPlace={pin && { ...pin, name, address: null }}
          onPick={applyPlace}
          onClose={() => (pin ? setIsPickerOpen(false) : navigation.goBack())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 120 } });
