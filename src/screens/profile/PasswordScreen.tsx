import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '../../api';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { ErrorNotice, Notice, useSnackbar } from '../../components/feedback';
import { PasswordField } from '../../components/PasswordField';
import { Button, Screen, Text } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useSendSignInCode, useSetPassword } from '../../hooks/useAccount';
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
  const email = account?.email ?? '';
  const sendCode = useSendSignInCode();
  const setPassword = useSetPassword();
  const [code, setCode] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const isCodeSent = sentCodeCount > 0;
  const lengthMessage = t('account.password.length', PASSWORD_LENGTH);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ password: z.string().refine(hasValidLength, lengthMessage) })),
    defaultValues: { password: '' },
  });

  const requestCode = handleSubmit(() => {
    setPassword.reset();
    setCode('');
    sendCode.mutate(email, { onSuccess: () => setSentCodeCount(sentCodeCount + 1) });
  });

  const savePassword = handleSubmit(({ password }) => {
    sendCode.reset();
    setPassword.mutate(
      { password, code },
      {
        onSuccess: () => {
          navigation.goBack();
          showSnackbar({ message: t('account.password.saved') });
        },
      },
    );
  });

  return (
    <Screen
      scroll
      title={t(account?.hasPassword ? 'account.password.change' : 'account.password.set')}
      footer={
        isCodeSent ? (
          <Button
            label={t('common.save')}
            disabled={code.length < CODE_LENGTH}
            loading={setPassword.isPending}
            onPress={savePassword}
          />
        ) : (
          <Button
            label={t('account.signIn.sendCode')}
            loading={sendCode.isPending}
            onPress={requestCode}
          />
        )
      }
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
        onSubmitEditing={isCodeSent ? undefined : () => requestCode()}
      />
      <Text color="textSecondary">
        {t(isCodeSent ? 'account.signIn.codeMessage' : 'account.password.codeReason', { email })}
      </Text>
      {isCodeSent && (
        <CodeField
          code={code}
          onChange={setCode}
          isInvalid={hasErrorCode(setPassword.error, 'invalid_code')}
        />
      )}
      <ErrorNotice error={setPassword.error ?? sendCode.error} />
      {sentCodeCount > 1 && sendCode.isSuccess && (
        <Notice tone="success" icon="checkmark-circle" message={t('account.signIn.resent')} />
      )}
      {isCodeSent && (
        <Button
          compact
          variant="text"
          label={t('account.signIn.resend')}
          loading={sendCode.isPending}
          onPress={requestCode}
        />
      )}
    </Screen>
  );
}
