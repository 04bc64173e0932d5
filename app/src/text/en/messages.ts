export const messages = {
  title: 'Messages',
  unread_one: 'Messages, {{count}} unread',
  unread_other: 'Messages, {{count}} unread',
  you: 'You',
  openBooking: 'Open the booking',
  openJob: 'Open the job',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  write: 'Write a message',
  send: 'Send',
  closed: 'Messages are closed for this job.',
  empty: {
    title: 'No messages yet',
    customer: 'Add a detail or ask a question about the job.',
    tradesperson: 'Ask what you need to know about the job.',
  },
} as const;
