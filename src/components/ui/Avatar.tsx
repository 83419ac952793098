import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../api';
import { fills, radii, selectFillName } from '../../styles';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

/** The user's photo over their initials, which show while it loads or if it fails. */
export function Avatar({ user, size = 40 }: { user: UserSummary; size?: number }) {
  const initials = getInitials(user.displayName);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: fills[selectFillName(user.id)] },
      ]}
    >
      {initials ? (
        <Text
          variant="label"
          color="onMedia"
          userText
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="onMedia" />
      )}
      {user.avatarUrl ? (
        <Image
          source={{ uri: user.avatarUrl }}
          recyclingKey={user.id}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
