import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText, SegmentedControl } from '../../components/ui';
import type { TabParamList } from '../../navigation/types';
import { ExploreBrowse } from './browse/ExploreBrowse';
import { ExploreMap } from './ExploreMap';

const MODES = ['map', 'browse'] as const;

export function ExploreScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Explore'>) {
  const { t } = useTranslation();
  const mode = route.params?.mode ?? 'map';
  const isBrowsing = mode === 'browse';

  function renderModeSwitch(variant: 'floating' | 'header') {
    return (
      <SegmentedControl
        variant={variant}
        options={MODES.map((value) => ({ value, label: t(`browse.modes.${value}`) }))}
        value={mode}
        onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
      />
    );
  }

  return (
    <View style={styles.fill}>
      {/* The map stays mounted under Browse, so that it keeps its camera and its tiles. */}
      <View aria-hidden={isBrowsing} style={styles.fill}>
        <CompactText>
          <ExploreMap
            modeSwitch={renderModeSwitch('floating')}
            onBrowse={() => navigation.setParams({ mode: 'browse' })}
          />
        </CompactText>
      </View>
      {isBrowsing && (
        <View style={StyleSheet.absoluteFill}>
          <ExploreBrowse modeSwitch={renderModeSwitch('header')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
