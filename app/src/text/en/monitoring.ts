export const monitoring = {
  errors: {
    none: 'No error in the last {{days}} days',
    kinds: { crashed_screen: 'Crashed screen', uncaught: 'Uncaught error' },
    platforms: { ios: 'iOS', android: 'Android', web: 'Browser' },
    times_one: 'Once',
    times_other: '{{count}} times',
    firstSeen: 'First seen {{when}}',
  },
  charts: {
    period: 'The last {{days}} days, from midnight to midnight UTC.',
    picture: '{{title}}: a bar for each day',
    showDays: 'Show each day',
    hideDays: 'Hide the days',
    noFigure: 'No figure',
    searchesWithoutResult: { title: 'Searches with no result', note: 'Out of {{searches}} made in the app' },
    requests: { title: 'Requests', note: 'By the day they were made' },
    confirmed: { title: 'Share confirmed', note: 'Of the requests that were answered or left to expire' },
    appOpenings: { title: 'App openings', note: 'Starts of the app, with or without an account' },
  },
} as const;
