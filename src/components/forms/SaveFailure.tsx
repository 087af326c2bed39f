import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../types/failure';
import Notice from '../ui/Notice';

const SaveFailure = ({ error }: { error: unknown }) => {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      title={t('common.notSaved')}
      body={t(`failure.${reasonOf(error)}`)}
    />
  );
};

export default SaveFailure;
