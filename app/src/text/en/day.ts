export const day = {
  title: 'Your day',
  requests_one: '{{count}} request',
  requests_other: '{{count}} requests',
  manyRequests: 'Over {{shown}} requests',
  moreRequests: 'Show more requests',
  sections: { earlier: 'Still open', today: 'Today', later: 'Upcoming' },
  empty: 'No confirmed jobs yet.',
  emptyHint: 'Requests arrive here, and you confirm each with one tap.',
  editProfile: 'Edit profile & services',
  availability: 'Availability',
} as const;
