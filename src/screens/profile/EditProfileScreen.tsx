import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, useSnackbar } from '../../components/feedback';
import { Button, Screen } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/types';
import { profileSchema } from '../../utils/profileSchema';
import { AvatarField } from './AvatarField';
import { ProfileFields } from './ProfileFields';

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

  const submitForm = handleSubmit((values) =>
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
          <Button label={t('common.save')} loading={updateProfile.isPending} onPress={submitForm} />
        </>
      }
    >
      {account && <AvatarField account={account} />}
      <ProfileFields control={control} />
    </Screen>
  );
}
