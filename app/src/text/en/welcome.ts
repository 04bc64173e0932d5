export const welcome = {
  headline: 'A good tradesperson, at a time that suits you',
  find: 'Compare people near you, and their reviews',
  book: 'Book a slot that is really free',
  follow: 'Follow the job until it is done',
  lookAround: 'Look around first',
  signUp: 'Create an account',
  signIn: 'Sign in',
} as const;
