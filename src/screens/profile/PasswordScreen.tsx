import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice, useSnackbar } from '../../components/feedback';
import { PasswordField } from '../../components/PasswordField';
import { Button, Screen, Text } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useSetPassword } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/types';
import { countCharacters } from '../../utils/text';

const PASSWORD_LENGTH = { min: 8, max: 128 };

function hasValidLength(password: string): boolean {
  const characterCount = countCharacters(password);
  return characterCount >= PASSWORD_LENGTH.min && characterCount <= PASSWORD_LENGTH.max;
}

export function PasswordScreen({ navigation }: RootScreenProps<'Password'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { account } = useSession();
  const setPassword = useSetPassword();
  const lengthMessage = t('account.password.length', PASSWORD_LENGTH);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ password: z.string().refine(hasValidLength, lengthMessage) })),
    defaultValues: { password: '' },
  });

  const submit = handleSubmit(({ password }) =>
    setPassword.mutate(password, {
      onSuccess: () => {
        navigation.goBack();
        showSnackbar({ message: t('account.password.saved') });
      },
    }),
  );

  return (
    <Screen
      scroll
      title={t(account?.hasPassword ? 'account.password.change' : 'account.password.set')}
      footer={<Button label={t('common.save')} loading={setPassword.isPending} onPress={submit} />}
    >
      <Text color="textSecondary">{t('account.password.message')}</Text>
      <PasswordField
        autoFocus
        control={control}
        name="password"
        label={t('account.password.label')}
        hint={lengthMessage}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={setPassword.error} />
    </Screen>
  );
}
