export const signIn = {
  tagline: 'Write orders anywhere, signal or not.',
  title: 'Sign in',
  server: 'Server address',
  serverPlaceholder: 'orders.example.com',
  serverHint: 'Your manager has it. You are asked only once.',
  changeServer: 'Change server',
  email: 'Email',
  password: 'Password',
  forgotten: 'Forgotten your password? A manager can set a new one.',
  sessionEnded: 'Your session has ended',
  sessionEndedMessage:
    'Sign in again. Anything not yet synced is still on this device, and will be sent then.',
};

export const settings = {
  title: 'Settings',
  sync: 'Sync',
  lastSync: 'Last sync',
  queue: 'Pending changes',
  ready: 'Ready for offline',
  readyDetail: 'The app and your data are on this device.',
  gaps: {
    https: 'Needs HTTPS',
    download: 'The app is not stored on this device yet',
    install: 'Install the app',
  },
  gapDetails: {
    https:
      'Without HTTPS a browser cannot start the app offline. Ask whoever runs your server.',
    download: 'Stay online for a moment while it downloads.',
    install:
      'Choose “Install” or “Add to Home Screen” in the browser’s menu, so that it never clears your data to make room.',
  },
  appearance: 'Appearance',
  appearances: {dark: 'Dark', light: 'Light', device: 'Follow device'},
  account: 'Account',
  server: 'Server',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  newPasswordHint: 'At least 8 characters. Your other devices will ask for it.',
  passwordChanged: 'Your password has been changed.',
  signOut: 'Sign out',
  unsyncedTitle_one: '{{count}} change is not synced',
  unsyncedTitle_other: '{{count, number}} changes are not synced',
  unsyncedMessage:
    'What you keep stays on this device, hidden from other users, and is sent when you sign in here again.',
  signOutOffline:
    'You are offline. You will need a connection to sign in again.',
  keepAndSignOut: 'Keep and sign out',
  discardAndSignOut_one: 'Discard {{count}} change and sign out',
  discardAndSignOut_other: 'Discard {{count, number}} changes and sign out',
};
