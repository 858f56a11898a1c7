import notifee, {AuthorizationStatus} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import {i18n} from '../../locales';
import type {Notifications} from '../device';

let hasAsked = false;

/** On Android Notifee reads its texts as HTML. */
const literal = (text: string): string =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

// A tap only opens the app, but Notifee warns at each one unless it has a handler.
notifee.onBackgroundEvent(async () => {});

export const notifications: Notifications = {
  async askPermission() {
    if (!hasAsked) {
      hasAsked = true;
      await notifee.requestPermission();
    }
  },

  async post(title, body) {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return;
    }
    const channelId = await notifee.createChannel({
      id: 'sync',
      name: i18n.t('sync.notificationChannel'),
    });
    await notifee.displayNotification({
      title: literal(title),
      body: literal(body),
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    });
  },
};
