import { TRADE_NAMES } from '@tradesman/contract/text/trade-names';

export const common = {
  appName: 'Tradesman Booking',
  tabs: {
    search: 'Search',
    dashboard: 'Dashboard',
    bookings: 'Bookings',
    business: 'Business',
    inbox: 'Inbox',
    account: 'Account',
    unread_one: '{{tab}}, {{count}} unread',
    unread_other: '{{tab}}, {{count}} unread',
  },
  trades: TRADE_NAMES.en,
  offline: 'Offline',
  unreachable: 'We can’t reach the server. Check your connection and try again.',
  stillTrying: 'No answer yet. We’ll keep trying while this is open.',
  alreadyRequested: 'Your earlier request had arrived, so we didn’t send another.',
  notFound: { title: 'Page not found', body: 'This link leads nowhere, or is not for your account.' },
  crashed: { title: 'This screen stopped working', body: 'Nothing that you saved is lost.' },
  goHome: 'Back to the start',
} as const;
