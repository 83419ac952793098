import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactText } from '../../components/ui';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { TabParamList } from '../../navigation/types';
import { ThemeContext, themes } from '../../styles';
import { FeedList } from './FeedList';
import { FeedSkeleton } from './FeedStates';
import { FeedToolbar } from './FeedToolbar';
import { useFeedMode } from './useFeedMode';

/** Dark in both appearances. Pressing the tab again starts from the top. */
export function FeedScreen({ navigation }: BottomTabScreenProps<TabParamList, 'Feed'>) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const feedMode = useFeedMode();
  const { mode, center, passIndex, selectMode } = feedMode;
  const [isMuted, setIsMuted] = useState(true);

  const handleTabPress = useEffectEvent(() => {
    if (isFocused) feedMode.restart();
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  return (
    <ThemeContext value={themes.dark}>
      <CompactText>
        <View style={styles.screen}>
          {isFocused && <StatusBar style="light" />}
          {mode === 'near' && center === null ? (
            <FeedSkeleton />
          ) : (
            <FeedList
              key={`${mode}:${passIndex}`}
              center={center}
              passIndex={passIndex}
              playback={{ isAllowed: isFocused && isForeground, isMuted, setIsMuted }}
              onRestart={feedMode.restart}
              onShowWorldwide={() => selectMode('worldwide')}
            />
          )}
          <FeedToolbar {...feedMode} />
        </View>
      </CompactText>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.background },
});
