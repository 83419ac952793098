import * as Haptics from 'expo-haptics';

const hapticPlayers = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: keyof typeof hapticPlayers): void {
  // A phone without a haptic engine rejects.
  hapticPlayers[kind]().catch(() => undefined);
}
