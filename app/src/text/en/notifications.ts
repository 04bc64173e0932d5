export const notifications = {
  title: 'Inbox',
  today: 'Today',
  yesterday: 'Yesterday',
  new: 'New',
  empty: {
    title: 'No notifications yet',
    body: 'News of your bookings, messages and reminders will show here.',
    action: 'See your bookings',
  },
  notAllowed: { body: 'Get alerts on this device.', action: 'Allow alerts' },
  refused: 'This phone blocks the app’s alerts.',
  turnedOff: { body: 'Alerts and reminders are turned off.', action: 'Change' },
} as const;
