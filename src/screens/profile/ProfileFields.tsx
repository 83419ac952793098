import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/ui';
import { textLimits } from '../../constants/limits';

interface ProfileValues {
  displayName: string;
  bio: string;
}

/** The name and bio fields of a form that extends `profileSchema`. */
export function ProfileFields<Values extends ProfileValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={'displayName' as FieldPath<Values>}
        label={t('account.profile.name')}
        maxCharacters={textLimits.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        multiline
        control={control}
        name={'bio' as FieldPath<Values>}
        label={t('account.profile.bio')}
        hint={t('account.profile.bioHint')}
        maxCharacters={textLimits.bio}
      />
    </>
  );
}
