import { useTranslation } from 'react-i18next';
import { useFeedback } from '../contexts/FeedbackContext';
import { reasonOf } from '../types/failure';

/** Runs a mutation that has no form of its own, shows its failure, and says whether it worked. */
export function useAction<Input = void>(mutation: { mutateAsync(input: Input): Promise<unknown> }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return async (input: Input) => {
    try {
      await mutation.mutateAsync(input);
      return true;
    } catch (error) {
      toast(t(`failure.${reasonOf(error)}`));
      return false;
    }
  };
}
