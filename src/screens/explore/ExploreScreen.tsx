import { useNavigation } from '@react-navigation/native';

import { ExploreMap } from './ExploreMap';

export function ExploreScreen() {
  const navigation = useNavigation();
  return <ExploreMap modeSwitch={null} onBrowse={() => navigation.navigate('Search')} />;
}
