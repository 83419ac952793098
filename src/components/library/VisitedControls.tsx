import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Place } from '../../api';
import { useVisit } from '../../hooks/useLibraryActions';
import { spacing } from '../../styles';
import { ActionTile } from '../place/ActionTile';
import { IconButton } from '../ui';

interface VisitedControlProps {
  place: Place;
  shareToken?: string;
}

/** The tick at the end of a place's row. */
export function VisitedCheckbox({ place, shareToken }: VisitedControlProps) {
  const { t } = useTranslation();
  const { isActive, toggle } = useVisit(place, shareToken);
  return (
    <IconButton
      accessibilityRole="checkbox"
      accessibilityLabel={t('library.visitLabel', { name: place.name })}
      aria-checked={isActive}
      icon={isActive ? 'checkmark-circle' : 'ellipse-outline'}
      iconSize={28}
      color={isActive ? 'success' : 'outline'}
      onPress={toggle}
      style={styles.checkbox}
    />
  );
}

export function VisitedTile({ place, shareToken }: VisitedControlProps) {
  const { t } = useTranslation();
  const { isActive, toggle } = useVisit(place, shareToken);
  return (
    <ActionTile
      accessibilityRole="checkbox"
      aria-checked={isActive}
      icon={isActive ? 'checkmark-circle' : 'checkmark-circle-outline'}
      tone={isActive ? 'success' : 'primary'}
      label={t(isActive ? 'library.visited' : 'library.markVisited')}
      onPress={toggle}
    />
  );
}

// The touch target extends into the row's padding, so that the icon aligns with the name.
const styles = StyleSheet.create({
  checkbox: { marginTop: -spacing.sm, marginHorizontal: -spacing.sm },
});
