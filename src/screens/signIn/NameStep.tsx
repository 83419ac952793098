import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/feedback';
import { Button, TextField } from '../../components/ui';
import { useUpdateProfile } from '../../hooks/useAccount';
import { profileSchema } from '../../utils/profileSchema';
import { SignInCard } from './SignInCard';

const nameSchema = profileSchema.pick({ displayName: true });

export function NameStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = handleSubmit((values) => updateProfile.mutate(values, { onSuccess: onDone }));

  return (
    <SignInCard
      icon="happy"
      title={t('account.signIn.nameTitle')}
      message={t('account.signIn.nameMessage')}
    >
      <TextField
        autoFocus
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={updateProfile.error} />
      <Button label={t('common.continue')} loading={updateProfile.isPending} onPress={submitForm} />
      <Button compact variant="text" label={t('account.signIn.skip')} onPress={onDone} />
    </SignInCard>
  );
}
