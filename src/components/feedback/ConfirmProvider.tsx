import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { createThemedStyles, radii, spacing } from '../../styles';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { Button } from '../ui/Button';
import { CoverableView } from '../ui/Overlay';
import { Text } from '../ui/Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<boolean>>('ConfirmContext');

/** Returns `confirm`, which shows a dialog and resolves to the user's answer. */
export { useConfirm };

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback((options: ConfirmOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <CoverableView isCovered={request !== null}>{children}</CoverableView>
      {request && (
        <Modal
          visible
          onDismiss={() => resolveRequest(false)}
          overlayAccessibilityLabel={t('common.close')}
          contentContainerStyle={styles.dialog}
        >
          <View
            role="alertdialog"
            aria-label={request.title}
            testID="confirm-dialog"
            style={styles.body}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <Text accessibilityRole="header" variant="heading">
                {request.title}
              </Text>
              {request.message ? <Text color="textSecondary">{request.message}</Text> : null}
            </ScrollView>
            <View style={styles.actions}>
              <Button
                label={request.confirmLabel}
                variant={request.destructive ? 'danger' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="text"
                onPress={() => resolveRequest(false)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  body: { flexShrink: 1, gap: 20, paddingTop: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.xl },
}));
