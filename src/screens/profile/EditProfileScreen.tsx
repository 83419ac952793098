import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, useSnackbar } from '../../components/feedback';
import { Button, Screen, TextField } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useSession } from '../../contexts/SessionContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/types';
import { profileSchema } from '../../utils/profileSchema';
import { AvatarField } from './AvatarField';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { account } = useSession();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: account?.displayName ?? '', bio: account?.bio ?? '' },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit((values) =>
    updateProfile.mutate(values, {
      onSuccess: () => {
        disableDiscardGuard();
        navigation.goBack();
        showSnackbar({ message: t('account.profile.saved') });
      },
    }),
  );

  return (
    <Screen
      scroll
      title={t('account.profile.edit')}
      footer={
        <>
          <ErrorNotice error={updateProfile.error} />
          <Button label={t('common.save')} loading={updateProfile.isPending} onPress={submit} />
        </>
      }
    >
      {account && <AvatarField account={account} />}
      <TextField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        maxCharacters={textLimits.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        multiline
        control={control}
        name="bio"
        label={t('account.profile.bio')}
        hint={t('account.profile.bioHint')}
        maxCharacters={textLimits.bio}
      />
    </Screen>
  );
}
