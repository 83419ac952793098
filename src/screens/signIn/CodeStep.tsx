import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { ErrorNotice, Notice } from '../../components/feedback';
import { Button } from '../../components/ui';
import { useSendSignInCode, useSignIn } from '../../hooks/useAccount';
import { SignInCard } from './SignInCard';

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (result: { isNewUser: boolean }) => void;
}

/** Counts by the clock, because timers pause while the user is in their mail app. */
function useResendCountdown() {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const remainingSeconds = Math.ceil(
    Math.max(RESEND_DELAY_MS - Math.max(now - startedAt, 0), 0) / 1000,
  );

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const sendCode = useSendSignInCode();
  const { remainingSeconds, restartCountdown } = useResendCountdown();

  function submitCode(completeCode: string) {
    sendCode.reset();
    signIn.mutate({ email, code: completeCode }, { onSuccess: onSignedIn });
  }

  function changeCode(nextCode: string) {
    if (nextCode === code || signIn.isPending) return;
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    signIn.reset();
    setCode('');
    sendCode.mutate(email, { onSuccess: restartCountdown });
  }

  return (
    <SignInCard
      icon="mail-open"
      title={t('account.signIn.codeTitle')}
      message={t('account.signIn.codeMessage', { email })}
    >
      <CodeField
        code={code}
        onChange={changeCode}
        isInvalid={hasErrorCode(signIn.error, 'invalid_code')}
      />
      <ErrorNotice error={signIn.error ?? sendCode.error} />
      {sendCode.isSuccess && (
        <Notice tone="success" icon="checkmark-circle" message={t('account.signIn.resent')} />
      )}
      <Button
        label={t('common.signIn')}
        disabled={code.length < CODE_LENGTH}
        loading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <Button
        compact
        variant="text"
        label={
          remainingSeconds > 0
            ? t('account.signIn.resendIn', { seconds: remainingSeconds })
            : t('account.signIn.resend')
        }
        disabled={remainingSeconds > 0 || signIn.isPending}
        loading={sendCode.isPending}
        onPress={resendCode}
      />
      <Button
        compact
        variant="text"
        label={t('account.signIn.changeEmail')}
        onPress={onChangeEmail}
      />
    </SignInCard>
  );
}
