export const calendars = {
  title: 'Outside calendars',
  hint: 'Block the events of a Google, Outlook or iCloud calendar.',
  purpose: 'Never be booked when you are busy',
  explanation:
    'Add a Google, Outlook or iCloud calendar, and its events block your slots. We read it every 10 minutes, and keep only the times.',
  add: 'Add a calendar',
  full: 'You have {{max}} calendars. To add another, remove one.',
  connected_one: '{{count}} calendar connected',
  connected_other: '{{count}} calendars connected',
  needsAttention: 'A calendar needs attention',
  feed: 'Calendar feed',
  feedHint: 'The other way round: see your bookings in your own calendar.',

  source: 'Where your calendar is',
  sources: { google: 'Google', outlook: 'Outlook', icloud: 'iCloud', file: 'File' },
  help: {
    google:
      'On a computer, open Google Calendar’s Settings. Choose your calendar, then Integrate calendar, and copy “Secret address in iCal format”.',
    outlook:
      'In Outlook on the web, open Settings, Calendar, then Shared calendars. Publish your calendar, and copy the ICS link.',
    icloud:
      'In the Calendar app, tap Calendars, then the info button beside yours. Turn on Public Calendar, tap Share Link, and copy it.',
    file: 'Export your calendar as an .ics file. It covers the next year, but misses whatever you change afterwards.',
  },
  address: 'Calendar address',
  addressHint: 'It stays secret. We keep only times, never titles.',
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  noFile: 'Choose a file first.',
  cannotOpen: 'This file could not be opened. Save it on this device, then try again.',
  name: 'Name (optional)',
  nameExample: 'Such as Family',
  allDay: 'All-day events always block',
  allDayHint:
    'Google and Outlook mark them as free. Turn this on for holidays, but not if the calendar holds birthdays.',
  save: 'Block its times',

  read: 'Read {{when}}',
  fileUntil: 'File, until {{date}}',
  busyTimes_one: '{{count}} busy time ahead',
  busyTimes_other: '{{count}} busy times ahead',
  noBusyTimes: 'No busy time ahead',
  clashes_one: '{{count}} booking clashes',
  clashes_other: '{{count}} bookings clash',
  failed: 'We cannot read it. Its last times stay blocked.',
  newFile: {
    running_out: 'This file blocks nothing after {{date}}. Upload a newer one.',
    zone_changed:
      'Your time zone has changed. Upload the file again, so that whole days fall in the right place.',
  },
  unreadable_one: '{{count}} event could not be read, and blocks nothing.',
  unreadable_other: '{{count}} events could not be read, and block nothing.',
  readNow: 'Read again now',
  upToDate: 'The calendar is up to date.',
  newerFile: 'Upload a newer file',
  remove: 'Remove {{name}}',
  removeTitle: 'Remove this calendar?',
  removeHint: 'Customers can then book its times. The calendar itself does not change.',
} as const;
