import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { requestApi } from '../../api';
import { ErrorNotice, useSnackbar } from '../../components/feedback';
import { Button, Checkbox, ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useSession } from '../../contexts/SessionContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { i18n } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { profileSchema } from '../../utils/profileSchema';
import { createTextSchema } from '../../utils/validation';
import { ProfileFields } from './ProfileFields';

const creatorSchema = profileSchema.extend({
  bio: createTextSchema(textLimits.bio, { required: true }),
  acceptsTerms: z
    .boolean()
    .refine(Boolean, { error: () => i18n.t('sharing.creator.termsRequired') }),
});

export function BecomeCreatorScreen({ navigation }: RootScreenProps<'BecomeCreator'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { account, updateAccount } = useSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(creatorSchema),
    defaultValues: {
      displayName: account?.displayName ?? '',
      bio: account?.bio ?? '',
      acceptsTerms: false,
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const becomeCreator = useMutation({
    async mutationFn(body: z.output<typeof creatorSchema>) {
      await requestApi('put', '/me/creator', { body });
      updateAccount(await requestApi('get', '/me'));
      void queryClient.invalidateQueries();
    },
  });
  const submitForm = handleSubmit((values) =>
    becomeCreator.mutate(values, {
      onSuccess() {
        disableDiscardGuard();
        navigation.goBack();
        showSnackbar({ message: t('sharing.creator.done') });
      },
    }),
  );

  return (
    <Screen
      scroll
      title={t('sharing.creator.title')}
      footer={
        <>
          <ErrorNotice error={becomeCreator.error} />
          <Controller
            control={control}
            name="acceptsTerms"
            render={({ field, fieldState: { error } }) => (
              <View>
                <Checkbox
                  label={t('sharing.creator.acceptTerms')}
                  checked={field.value}
                  onChange={field.onChange}
                />
                {error && (
                  <Text variant="caption" color="error" accessibilityRole="alert">
                    {error.message}
                  </Text>
                )}
              </View>
            )}
          />
          <Button
            label={t('sharing.creator.submit')}
            loading={becomeCreator.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text variant="note">{t('sharing.creator.intro')}</Text>
      <ProfileFields control={control} />
      <ListGroup>
        <ListRow
          icon="footsteps"
          title={t('sharing.creator.ruleTitle')}
          subtitle={t('sharing.creator.ruleMessage')}
        />
        <ListRow
          icon="document-text"
          title={t('sharing.creator.readTerms')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ListGroup>
    </Screen>
  );
}
