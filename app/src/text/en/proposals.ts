export const proposals = {
  proposeTime: 'Propose another time',
  proposePrice: 'Propose a price',
  timeHint: 'The current time stays booked until {{name}} accepts.',
  replaces: 'This replaces the open proposal.',
  price: 'Price in {{currency}}',
  priceHint: '{{name}} can accept or decline it.',
  send: 'Send proposal',
  theirs: '{{name}} proposes',
  yours: 'You proposed',
  waiting: 'Waiting for {{name}} to answer.',
  accept: 'Accept',
  turnDown: 'Turn down',
  moved: 'Moved to {{when}}',
  priced: 'Price agreed: {{price}}',
  noShow: {
    claim: 'They did not turn up',
    title: 'Report a missed appointment?',
    message: '{{name}} has 48 hours to dispute this. If they do not, the booking is cancelled.',
    confirm: 'Report it',
    againstYou:
      '{{name}} says that you were not there. Unless you dispute this by {{deadline}}, the booking is cancelled.',
    byYou:
      'You reported that {{name}} did not turn up. Unless they dispute it by {{deadline}}, the booking is cancelled.',
    dispute: 'I was there',
    withdraw: 'Withdraw report',
    disputed: 'A missed appointment was reported and disputed. It counts against nobody.',
  },
} as const;
