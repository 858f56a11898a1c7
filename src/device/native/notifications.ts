import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {i18n} from '../../locales';
import type {Notifications} from '../device';

let hasAsked = false;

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
      title,
      body,
      android: {channelId, pressAction: {id: 'default'}},
    });
  },
};
