import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ForwardJob } from '../../api/forwards';
import { Button, Card, Screen, TextField } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForwardText } from '../../hooks/useForwardText';
import { createTextSchema } from '../../utils/validation';
import { SourceLine } from './SourceCard';

const captionSchema = z.object({
  caption: createTextSchema(textLimits.caption, { required: true }),
});

/** Forwards a post again with a caption that the user copied from it. */
export function CaptionForm({ job, sourceUrl }: { job: ForwardJob; sourceUrl: string }) {
  const { t } = useTranslation();
  const forwardText = useForwardText();
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(captionSchema),
    defaultValues: { caption: '' },
  });
  useDiscardGuard(formState.isDirty);

  const submitCaption = handleSubmit(async ({ caption }) => {
    const message = await forwardText(sourceUrl, caption);
    if (message !== null) setError('caption', { message });
  });

  async function pasteClipboard() {
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') setError('caption', { message: t('forwards.caption.emptyClipboard') });
    else setValue('caption', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      title={t('forwards.caption.title')}
      scroll
      footer={
        <Button
          label={t('forwards.findPlaces')}
          loading={formState.isSubmitting}
          onPress={() => void submitCaption()}
        />
      }
    >
      <Card padded={false}>
        <SourceLine job={job} />
      </Card>
      <TextField
        control={control}
        name="caption"
        label={t('forwards.caption.label')}
        hint={t('forwards.caption.hint')}
        maxCharacters={textLimits.caption}
        multiline
      />
      <Button
        variant="tonal"
        icon="clipboard-outline"
        label={t('forwards.paste.paste')}
        onPress={() => void pasteClipboard()}
      />
    </Screen>
  );
}
