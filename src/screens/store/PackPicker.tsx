import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/feedback';
import { Badge, CompactText, Icon, Text, Touchable } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../styles';
import type { Pack } from './packs';

/** Above this font scale, three cards no longer fit side by side. */
const MAX_ROW_FONT_SCALE = 1.2;
const CARD_MIN_HEIGHT = 168;

interface PackPickerProps {
  packs: Pack[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (productId: string) => void;
}

export function PackPicker({ packs, selectedId, disabled, onSelect }: PackPickerProps) {
  const styles = useStyles();
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View accessibilityRole="radiogroup" style={isRow ? styles.row : styles.column}>
      {packs.map((pack) => (
        <View key={pack.id} style={isRow && styles.cell}>
          <PackCard
            pack={pack}
            isSelected={pack.id === selectedId}
            disabled={disabled}
            onPress={() => onSelect(pack.id)}
          />
        </View>
      ))}
    </View>
  );
}

export function PackPickerSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.row, styles.skeleton]}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={CARD_MIN_HEIGHT} radius={radii.card} style={styles.cell} />
      ))}
    </SkeletonGroup>
  );
}

interface PackCardProps {
  pack: Pack;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

function PackCard({ pack, isSelected, disabled, onPress }: PackCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const saving = pack.savingPercent > 0 && t('store.saving', { percent: pack.savingPercent });
  const bestValue = pack.isBestValue && t('store.bestValue');
  const size = t('store.packSize', { credits: pack.credits });
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={[size, pack.formattedPrice, saving, bestValue].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {bestValue && (
        <View style={styles.ribbon}>
          <CompactText>
            <Badge tone="accent" label={bestValue} />
          </CompactText>
        </View>
      )}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <Text variant="display" align="center">
        {pack.credits}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('store.forwards')}
      </Text>
      <Text variant="bodyStrong" align="center" style={styles.price}>
        {pack.formattedPrice}
      </Text>
      {saving && (
        <Text variant="captionStrong" color="success" align="center">
          {saving}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.xl },
  cell: { flex: 1 },
  skeleton: { padding: 0 },
  card: {
    flexGrow: 1,
    minHeight: CARD_MIN_HEIGHT,
    alignItems: 'center',
    paddingTop: 20,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  ribbon: {
    position: 'absolute',
    top: -14,
    start: -spacing.sm,
    end: -spacing.sm,
    alignItems: 'center',
  },
  price: { marginTop: spacing.sm },
}));
