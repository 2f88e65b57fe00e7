import type { ImportColumn } from '@halflight/core/import';
import { useTranslation } from 'react-i18next';

export function useColumnName(): (column: ImportColumn) => string {
  const { t } = useTranslation('dataImport');
  return ({ header, index }) => header || t('mapping.unnamedColumn', { number: index + 1 });
}
