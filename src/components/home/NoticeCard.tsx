import { useTranslation } from 'react-i18next';
import { useDismissNotice } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import type { Notice as NoticeData } from '../../types/views';
import Notice, { type NoticeProps } from '../ui/Notice';
import { useNoticeActions } from './useNoticeActions';

const LOOKS: Record<NoticeData['kind'], Pick<NoticeProps, 'tone' | 'icon'>> = {
  keychain: { tone: 'error', icon: 'key' },
  save_failed: { tone: 'error', icon: 'save' },
  no_uplink: { tone: 'error', icon: 'cellular' },
  vpn: { tone: 'error', icon: 'shield' },
  port_busy: { tone: 'error', icon: 'alert-circle' },
  dns_failing: { tone: 'error', icon: 'globe' },
  unreadable: { tone: 'warning', icon: 'document' },
  limit: { tone: 'warning', icon: 'speedometer' },
  stopped_no_uplink: { tone: 'warning', icon: 'cellular' },
  background_refused: { tone: 'warning', icon: 'moon' },
  dns_fallback: { tone: 'warning', icon: 'globe' },
  usb_outside: { tone: 'warning', icon: 'warning' },
  battery: { tone: 'accent', icon: 'battery-half' },
  notifications_off: { tone: 'accent', icon: 'notifications-off' },
};

const NoticeCard = ({ notice }: { notice: NoticeData }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useNoticeActions(notice);
  const dismiss = useAction(useDismissNotice());

  const words = () => {
    switch (notice.kind) {
      case 'limit':
        return {
          title: t(`notices.limit.${notice.level}.${notice.subject}`, {
            name: notice.computer?.name,
            percent: format.percent(notice.warnPercent),
          }),
          body: t('notices.limit.body', { limit: format.bytes(notice.limit) }),
        };
      case 'unreadable':
        return t('notices.unreadable', {
          returnObjects: true,
          record: t(`records.${notice.record}`),
        });
      default:
        return t(`notices.${notice.kind}`, { returnObjects: true });
    }
  };

  return (
    <Notice
      {...LOOKS[notice.kind]}
      {...words()}
      actions={actions}
      onDismiss={notice.dismissible ? () => dismiss(notice.id) : undefined}
    />
  );
};

export default NoticeCard;
