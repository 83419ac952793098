import { useTranslation } from 'react-i18next';

import type { ImportReport } from '../../api/forwards';
import { Notice } from '../../components/feedback';

const REPORTED_FIELDS = [
  'duplicateCount',
  'missingCount',
  'skippedShapeCount',
  'skippedRecordCount',
  'invalidPositionCount',
  'shortenedTextCount',
] as const;

/** Says what was left out of a list, custom map or file. Renders nothing for a complete import. */
export function ImportReportNotice({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const lines = REPORTED_FIELDS.filter((field) => report[field] > 0).map((field) =>
    t(`forwards.report.${field}`, { total: report[field] }),
  );
  return lines.length > 0 && <Notice tone="accent" message={lines.join('\n')} />;
}
