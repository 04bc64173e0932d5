export { SignedInLayout as default } from '../../shell/signed-in-layout';

// A screen that is opened by a link has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
