import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ErrorNotice } from '../../components/feedback';
import { PasswordField } from '../../components/PasswordField';
import { Button, Text, TextField } from '../../components/ui';
import { useSendSignInCode, useSignIn } from '../../hooks/useAccount';
import { removeFormatCharacters } from '../../utils/text';
import { SignInCard } from './SignInCard';

/** A loose check for typing mistakes. The server decides what a valid address is. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onSignedIn: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onSignedIn }: EmailStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [usesPassword, setUsesPassword] = useState(false);
  const sendCode = useSendSignInCode();
  const signIn = useSignIn();
  const mutation = usesPassword ? signIn : sendCode;

  const schema = z.object({
    email: z
      .string()
      .overwrite(removeFormatCharacters)
      .trim()
      .regex(EMAIL_PATTERN, t('account.signIn.invalidEmail')),
    password: z.string().min(usesPassword ? 1 : 0, t('common.validation.required')),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submitForm = handleSubmit(({ email, password }) => {
    if (mutation.isPending) return;
    if (usesPassword) signIn.mutate({ email, password }, { onSuccess: onSignedIn });
    else sendCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <SignInCard
        icon="heart"
        title={t('account.signIn.emailTitle')}
        message={t('account.signIn.emailMessage')}
      >
        <TextField
          control={control}
          name="email"
          label={t('account.signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={usesPassword ? 'next' : 'send'}
          onSubmitEditing={() => (usesPassword ? setFocus('password') : submitForm())}
        />
        {usesPassword && (
          <PasswordField
            control={control}
            name="password"
            label={t('account.signIn.password')}
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        )}
        <ErrorNotice error={mutation.error} />
        <Button
          label={t(usesPassword ? 'common.signIn' : 'account.signIn.sendCode')}
          loading={mutation.isPending}
          onPress={submitForm}
        />
        <Button
          compact
          variant="text"
          label={t(usesPassword ? 'account.signIn.useCode' : 'account.signIn.usePassword')}
          onPress={() => setUsesPassword(!usesPassword)}
        />
      </SignInCard>
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('account.signIn.consent')}
        </Text>
        <View style={styles.links}>
          {(['terms', 'privacy'] as const).map((document) => (
            <Button
              key={document}
              compact
              variant="text"
              label={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
