import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTransientError, requestApi, type Account } from '../../api';
import { uploadAvatar } from '../../api/uploads';
import { ErrorNotice } from '../../components/feedback';
import { useMediaPicker } from '../../components/media/useMediaPicker';
import { ActionMenu, Avatar, Button, ProgressBar, type MenuAction } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import type { PickedMedia, PickOptions } from '../../services/media/types';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles';
import { prepareUpload } from '../../uploads/prepareUpload';

const AVATAR_SIZE = 96;

/** The account's photo. A change is stored at once, apart from the form around it. */
export function AvatarField({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const { updateAccount } = useSession();
  const queryClient = useQueryClient();
  const pickMedia = useMediaPicker();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const change = useMutation({
    /** A null `picked` removes the photo. */
    async mutationFn(picked: PickedMedia | null) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      if (picked) {
        const files = await prepareUpload(media, picked);
        await uploadAvatar(media, { files, signal, onProgress: setProgress });
      } else {
        await requestApi('delete', '/me/avatar', { signal });
      }
      updateAccount(await requestApi('get', '/me'));
      // The photo appears on maps, places and comments.
      void queryClient.invalidateQueries();
    },
  });

  async function choosePhoto(source: PickOptions['source']) {
    const [picked] = await pickMedia({ source, kinds: ['photo'], maxCount: 1, isSquare: true });
    if (picked) change.mutate(picked);
  }

  function cancelChange() {
    controllerRef.current?.abort();
    change.reset();
  }

  const actions: MenuAction[] = [
    { label: t('media.fromLibrary'), icon: 'images', onPress: () => choosePhoto('library') },
    { label: t('media.takePhoto'), icon: 'camera', onPress: () => choosePhoto('camera') },
  ];
  if (account.avatarUrl) {
    const onPress = () => change.mutate(null);
    actions.push({ label: t('media.remove'), icon: 'trash', destructive: true, onPress });
  }
  const label = t(account.avatarUrl ? 'media.avatar.change' : 'media.avatar.add');

  return (
    <View style={styles.field}>
      <Avatar user={account} size={AVATAR_SIZE} />
      {change.isPending && (
        <ProgressBar
          progress={progress}
          color="primary"
          accessibilityLabel={t('media.remainingCount', { count: 1 })}
          style={styles.progress}
        />
      )}
      <Button
        compact
        variant="text"
        label={change.isPending ? t('common.cancel') : label}
        onPress={change.isPending ? cancelChange : () => setIsMenuOpen(true)}
      />
      {change.isError && (
        <ErrorNotice
          error={change.error}
          onRetry={
            isTransientError(change.error) ? () => change.mutate(change.variables) : undefined
          }
          style={styles.notice}
        />
      )}
      <ActionMenu
        visible={isMenuOpen}
        title={label}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  progress: { width: AVATAR_SIZE, marginTop: spacing.sm },
  notice: { alignSelf: 'stretch' },
});
