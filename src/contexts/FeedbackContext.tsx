import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import ConfirmDialog, { type Question } from '../components/ui/ConfirmDialog';
import Toast from '../components/ui/Toast';
import { OverlayHost } from './OverlayContext';
import { requiredContext } from './requiredContext';

interface Feedback {
  toast(message: string): void;
  confirm(question: Question): Promise<boolean>;
}

interface Asked {
  question: Question;
  resolve(agreed: boolean): void;
}

const [FeedbackContext, useFeedback] = requiredContext<Feedback>('FeedbackProvider');

export { useFeedback };

export const FeedbackProvider = ({ children }: { children: ReactNode }) => {
  const [message, setMessage] = useState<string | null>(null);
  const [asked, setAsked] = useState<Asked | null>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      toast: setMessage,
      confirm: (question) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setAsked({ question, resolve }));
      },
    }),
    [],
  );

  const answer = (agreed: boolean) => {
    asked?.resolve(agreed);
    setAsked(null);
  };

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {asked && <ConfirmDialog {...asked.question} onAnswer={answer} />}
        {message !== null && (
          <Toast key={message} message={message} onEnd={() => setMessage(null)} />
        )}
      </OverlayHost>
    </FeedbackContext>
  );
};
