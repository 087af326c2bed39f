import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFields } from '../utils/fields';

export function useFields() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFields(t, i18n.language), [t, i18n.language]);
}
