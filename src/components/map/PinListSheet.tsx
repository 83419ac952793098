import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';

import { getCategoryStyle } from '../../styles';
import { ListRow, Sheet } from '../ui';
import type { MapPin } from './types';

/** More pins than this scroll in a virtualised list. */
const MAX_SHORT_LIST_LENGTH = 8;

interface PinListSheetProps {
  /** The sheet is hidden while this is empty. */
  pins: MapPin[];
  onClose(): void;
  onSelect?(pin: MapPin): void;
}

/** Lists the places of a bubble that no zoom can split. */
export function PinListSheet({ pins, onClose, onSelect }: PinListSheetProps) {
  const { t } = useTranslation();
  const isLong = pins.length > MAX_SHORT_LIST_LENGTH;

  function renderRow(pin: MapPin) {
    return (
      <ListRow
        key={pin.id}
        title={pin.name}
        subtitle={pin.category ? t(`common.categories.${pin.category}`) : undefined}
        icon={getCategoryStyle(pin.category).icon}
        onPress={() => {
          onClose();
          onSelect?.(pin);
        }}
      />
    );
  }

  return (
    <Sheet
      visible={pins.length > 0}
      title={t('common.placeCount', { count: pins.length })}
      layout={isLong ? 'list' : 'content'}
      padded={false}
      onClose={onClose}
    >
      {isLong ? (
        <BottomSheetFlatList
          data={pins}
          renderItem={({ item }: { item: MapPin }) => renderRow(item)}
        />
      ) : (
        pins.map(renderRow)
      )}
    </Sheet>
  );
}
