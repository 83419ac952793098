import { Image, type ImageContentFit } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Category, Media } from '../../api';
import { useReconnection } from '../../hooks/useReconnection';
import { getCategoryStyle, useTheme, type Gradient, type IconName } from '../../styles';
import { Icon } from './Icon';

interface PhotoProps {
  /** A video shows its poster. */
  media: Media | null | undefined;
  size?: 'thumbnail' | 'full';
  /** Selects the gradient and icon that replace a missing or failed image. */
  category?: Category | null;
  /** Overrides the category's gradient and icon. */
  fallback?: { gradient: Gradient; icon?: IconName };
  iconSize?: number;
  contentFit?: ImageContentFit;
  /** Called when no size of the image could be loaded. */
  onFailure?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function Photo({
  media,
  size = 'thumbnail',
  category,
  fallback = getCategoryStyle(category),
  iconSize = size === 'full' ? 64 : 28,
  contentFit = 'cover',
  onFailure,
  style,
  children,
}: PhotoProps) {
  const { colors } = useTheme();
  const [failedUris, setFailedUris] = useState<string[]>([]);
  useReconnection(() => failedUris.length > 0 && setFailedUris([]));
  const fullUri = media?.kind === 'video' ? media.posterUrl : media?.url;
  // Saved maps store thumbnails only, so a full image that fails offline falls back to one.
  const uris = size === 'full' ? [fullUri, media?.thumbnailUrl] : [media?.thumbnailUrl];
  const displayedUri = uris.find((uri) => uri && !failedUris.includes(uri));

  return (
    <View style={[styles.frame, { backgroundColor: colors.skeleton }, style]}>
      {media && displayedUri ? (
        <Image
          accessible={false}
          accessibilityLabel=""
          source={{ uri: displayedUri }}
          placeholder={media.placeholderHash ? { blurhash: media.placeholderHash } : null}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          recyclingKey={media.id}
          cachePolicy="memory-disk"
          transition={150}
          onError={() => {
            setFailedUris([...failedUris, displayedUri]);
            if (displayedUri === uris.at(-1)) onFailure?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LinearGradient
          testID="photo-fallback"
          colors={fallback.gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.fallback]}
        >
          {fallback.icon && <Icon name={fallback.icon} size={iconSize} color="onMedia" />}
        </LinearGradient>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
