import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useSignInGate } from '../../contexts/SignInGateContext';
import type { RootScreenProps } from '../../navigation/types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { account } = useSession();
  const { settlePendingAction } = useSignInGate();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const [email, setEmail] = useState(account?.email ?? '');
  const closeScreen = () => navigation.goBack();

  useEffect(() => settlePendingAction, [settlePendingAction]);

  return (
    <Screen scroll title={t('common.signIn')} leading="close">
      {step === 'email' && (
        <EmailStep
          initialEmail={email}
          onSignedIn={closeScreen}
          onCodeSent={(sentEmail) => {
            setEmail(sentEmail);
            setStep('code');
          }}
        />
      )}
      {step === 'code' && (
        <CodeStep
          email={email}
          onChangeEmail={() => setStep('email')}
          onSignedIn={({ isNewUser }) => (isNewUser ? setStep('name') : closeScreen())}
        />
      )}
      {step === 'name' && <NameStep onDone={closeScreen} />}
    </Screen>
  );
}
