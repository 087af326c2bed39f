import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import type { Background, BackgroundPlan } from '..';
import { Listeners } from '../../utils/Listeners';
import { createQueue } from '../../utils/queue';
import NativeService from '../native/NativeService';
import { display } from './notifications';

/** The channel and id of the service's first notification, which this one replaces. */
const NOTIFICATION = 'sharing';

type Request = 'start' | 'stop';

async function follow({ notification, ...plan }: BackgroundPlan) {
  await NativeService.follow(plan);
  // Sharing runs even where Android shows no notification.
  await Promise.allSettled([
    display(NOTIFICATION, notification, {
      channelId: NOTIFICATION,
      importance: AndroidImportance.LOW,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: plan.sharing ? [{ title: notification.stopLabel, pressAction: { id: 'stop' } }] : [],
    }),
  ]);
}

async function end() {
  await NativeService.end();
  await notifee.cancelDisplayedNotification(NOTIFICATION);
}

export function createBackground(): Background {
  const requests = new Listeners<Request>();
  const inTurn = createQueue();

  function takeRequest() {
    const request = NativeService.takeRequest();
    if (request) requests.emit(request as Request);
  }

  async function onNotificationEvent({ type, detail }: Event) {
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === 'stop') requests.emit('stop');
  }

  // Timers run without a screen for as long as a task does. The service ends this one.
  AppRegistry.registerHeadlessTask('Sharing', () => () => new Promise(() => {}));
  notifee.onBackgroundEvent(onNotificationEvent);
  notifee.onForegroundEvent(onNotificationEvent);
  NativeService.onRequest(takeRequest);

  return {
    apply: (plan) => inTurn(() => (plan ? follow(plan) : end())),
    subscribe(listener) {
      const unsubscribe = requests.add(listener);
      takeRequest();
      return unsubscribe;
    },
  };
}
