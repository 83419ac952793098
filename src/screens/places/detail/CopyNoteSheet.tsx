import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice } from '../../../components/feedback';
import { Button, Sheet, TextField } from '../../../components/ui';
import { textLimits } from '../../../constants/limits';
import { createTextSchema } from '../../../utils/validation';

const noteSchema = z.object({ note: createTextSchema(textLimits.note, { required: true }) });

interface CopyNoteSheetProps {
  visible: boolean;
  placeName: string;
  isBusy: boolean;
  error: unknown;
  onSubmit: (note: string) => void;
  onClose: () => void;
}

/** Asks for the note that a place needs on a public map. Closing the sheet keeps the text. */
export function CopyNoteSheet(props: CopyNoteSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  return (
    <Sheet visible={props.visible} title={props.placeName} onClose={props.onClose}>
      <TextField
        multiline
        control={control}
        name="note"
        label={t('editor.place.fields.note')}
        placeholder={t('editor.place.notePlaceholder')}
        hint={t('editor.errors.note_required')}
        maxCharacters={textLimits.note}
      />
      <ErrorNotice error={props.error} />
      <Button
        label={t('editor.addToMap.action')}
        loading={props.isBusy}
        onPress={handleSubmit(({ note }) => props.onSubmit(note))}
      />
    </Sheet>
  );
}
