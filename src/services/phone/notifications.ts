import notifee, {
  AndroidImportance,
  AndroidStyle,
  type NotificationAndroid,
} from '@notifee/react-native';
import type { Notifications, NotificationText } from '..';

/** Notifee reads its texts as HTML, and they may hold a computer's name. */
const asText = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Also names the channel, in the app's present language. */
export async function display(
  id: string,
  { channel, title, body }: NotificationText,
  android: NotificationAndroid & { channelId: string },
) {
  await notifee.createChannel({
    id: android.channelId,
    name: channel,
    importance: android.importance,
  });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    android: {
      smallIcon: 'ic_towline',
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      ...android,
    },
  });
}

export const notifications: Notifications = {
  warn: (id, text) =>
    display(`warning:${id}`, text, { channelId: 'warnings', importance: AndroidImportance.HIGH }),
};
