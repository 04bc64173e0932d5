export const messages = {
  title: 'Messages',
  unread_one: 'Messages, {{count}} unread',
  unread_other: 'Messages, {{count}} unread',
  you: 'You',
  openBooking: 'Open the booking',
  write: 'Write a message',
  send: 'Send',
  closed: 'Messages are closed for this booking.',
  empty: {
    title: 'No messages yet',
    customer: 'Add a detail or ask a question about the job.',
    tradesperson: 'Ask what you need to know about the job.',
  },
} as const;
