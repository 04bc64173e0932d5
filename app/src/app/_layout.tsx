import { CrashedScreen } from '../modules/monitoring/crashed-screen';

export { RootLayout as default } from '../shell/root-layout';

// A screen that crashes leaves the others standing. A layout that crashes takes them all.
export const unstable_settings = { screenErrorBoundary: CrashedScreen };
export const ErrorBoundary = CrashedScreen;
