import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { requestApi } from '../../api';
import type { ReportReason, ReportTargetKind } from '../../api/social';
import { textLimits } from '../../constants/limits';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { createTextSchema } from '../../utils/validation';
import { ErrorNotice, useSnackbar } from '../feedback';
import { Button, Icon, Sheet, Text, TextField, Touchable } from '../ui';

export interface ReportTarget {
  kind: ReportTargetKind;
  id: string;
  /** The token with which a map or place that is not public was opened. */
  shareToken?: string;
}

interface ReportSheetProps {
  target: ReportTarget;
  onClose(): void;
}

const REASONS: ReportReason[] = ['spam', 'harassment', 'inappropriate', 'misleading', 'other'];
const detailsSchema = z.object({ details: createTextSchema(textLimits.reportDetails) });

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible onClose={onClose} title={t(`social.safety.report.${target.kind}`)}>
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}

function ReportForm({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { details: '' },
  });
  const report = useMutation({
    mutationFn: (fields: { reason: ReportReason; details: string }) =>
      requestApi('post', '/reports', {
        query: { shareToken: target.shareToken },
        body: { targetKind: target.kind, targetId: target.id, ...fields },
      }),
    onSuccess: () => {
      onClose();
      showSnackbar({ message: t('social.safety.reportSent') });
    },
  });
  const submitForm = handleSubmit(({ details }) => {
    if (selectedReason) report.mutate({ reason: selectedReason, details });
  });

  return (
    <>
      <View accessibilityRole="radiogroup">
        <Text color="textSecondary" style={styles.intro}>
          {t('social.safety.reportIntro')}
        </Text>
        {REASONS.map((reason) => (
          <Touchable
            key={reason}
            accessibilityRole="radio"
            accessibilityLabel={t(`social.safety.reasons.${reason}`)}
            aria-checked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
            style={styles.reason}
          >
            <Icon
              name={reason === selectedReason ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={reason === selectedReason ? 'primary' : 'outline'}
            />
            <Text style={styles.reasonLabel}>{t(`social.safety.reasons.${reason}`)}</Text>
          </Touchable>
        ))}
      </View>
      <TextField control={control} name="details" label={t('social.safety.details')} />
      <ErrorNotice error={report.error} />
      <Button
        label={t('social.safety.sendReport')}
        disabled={selectedReason === null}
        loading={report.isPending}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.sm },
  reason: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  reasonLabel: { flex: 1, paddingVertical: spacing.sm },
});
