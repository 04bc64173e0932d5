import { CrashedScreen } from '../modules/monitoring/crashed-screen';

export { RootLayout as default } from '../shell/root-layout';

export const unstable_settings = {
  // A screen that is opened by a link has the tabs to go back to.
  anchor: '(tabs)',
  // A screen that crashes leaves the others standing. A layout that crashes takes them all.
  screenErrorBoundary: CrashedScreen,
};
export const ErrorBoundary = CrashedScreen;
