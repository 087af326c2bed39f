import { usePage } from '../context';
import Button from './Button';

interface ForgetDialogProps {
  name: string;
  onAnswer(forget: boolean): void;
}

const show = (dialog: HTMLDialogElement | null) => dialog?.showModal();

const ForgetDialog = ({ name, onAnswer }: ForgetDialogProps) => {
  const { t } = usePage();
  const title = t('window.phones.forgetTitle', { name });
  return (
    <dialog
      ref={show}
      aria-label={title}
      onClose={({ currentTarget }) => onAnswer(currentTarget.returnValue === 'forget')}
    >
      <form method="dialog" className="stack">
        <h2 className="heading">{title}</h2>
        <p className="secondary">{t('window.phones.forgetText')}</p>
        <div className="actions">
          <Button type="submit" kind="outlined">
            {t('window.cancel')}
          </Button>
          <Button type="submit" kind="danger" value="forget">
            {t('window.phones.forget')}
          </Button>
        </div>
      </form>
    </dialog>
  );
};

export default ForgetDialog;
