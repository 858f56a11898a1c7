import type {Notifications} from '../device';

const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

export const notifications: Notifications = {
  async askPermission() {
    if (permission() === 'default') {
      await Notification.requestPermission();
    }
  },

  async post(title, body) {
    if (permission() === 'granted') {
      // A tablet's browser shows notifications only from the service worker.
      const worker = await navigator.serviceWorker.getRegistration();
      await worker?.showNotification(title, {body, icon: '/icon-192.png'});
    }
  },
};
