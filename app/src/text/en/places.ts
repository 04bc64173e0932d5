export const places = {
  choose: 'Choose an address',
  change: 'Change',
  search: 'Search for an address',
  townOrAddress: 'Town, postcode or address',
  fullAddress: 'Number, street and town',
  useLocation: 'Use my location',
  myLocation: 'My location',
  saved: 'Saved addresses',
  noSuggestions: 'No suggestions yet. Try adding the town.',
  useTyped: 'Use the address as I typed it',
  credits: 'Address data:',
  problems: {
    denied: { title: 'Location is turned off for this app', advice: 'Type an address instead.' },
    unavailable: { title: 'We can’t tell where you are', advice: 'Try again, or type an address.' },
    notFound: { title: 'Address not found', advice: 'Check the spelling, and end with the nearest town.' },
  },
  confirm: {
    title: 'Check the address',
    line: 'Number and street',
    lineNeeded: 'Enter the number and street.',
    use: 'Use this address',
  },
} as const;
