import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from './ui';

export function PasswordField<Values extends FieldValues>(
  fieldProps: ComponentProps<typeof TextField<Values>>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          accessibilityLabel={t(
            isRevealed ? 'account.signIn.hidePassword' : 'account.signIn.showPassword',
          )}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
