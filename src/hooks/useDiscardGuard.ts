import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../contexts/FeedbackContext';

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () => confirm(t('common.discard', { returnObjects: true }));
}

/** For a screen that is a form: leaving asks about unsaved changes, and saving leaves. */
export function useDiscardGuard({ dirty, saved }: { dirty: boolean; saved: boolean }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(dirty && !saved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!saved || !navigation.isFocused()) return;
    toast(t('common.saved'));
    navigation.goBack();
  }, [saved, navigation, t, toast]);
}
