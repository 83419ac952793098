import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ThemeContext, useTheme } from '../../styles';
import { createRequiredContext } from '../../utils/createRequiredContext';

/** The ids of a host's open overlays, from bottom to top. */
const OverlayIdsContext = createContext<string[]>([]);
const [SetOverlayIdsContext, useSetOverlayIds] =
  createRequiredContext<Dispatch<SetStateAction<string[]>>>('SetOverlayIdsContext');

/**
 * Fills its parent, and hides `children` from screen readers while `isCovered`. `aria-modal` cannot
 * do this: TalkBack ignores it, and VoiceOver applies it to the dialog's siblings only.
 */
export function CoverableView({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}) {
  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

/** Draws each `Overlay` of its subtree above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>
        <Portal.Host>
          <CoverableView isCovered={overlayIds.length > 0}>{children}</CoverableView>
        </Portal.Host>
      </OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

/** Modal content that covers the nearest `OverlayHost` and the overlays opened before it. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const theme = useTheme();
  const overlayIds = useContext(OverlayIdsContext);
  const setOverlayIds = useSetOverlayIds();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <ThemeContext value={theme}>
        <CoverableView isCovered={overlayIds.slice(0, -1).includes(id)}>{children}</CoverableView>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
