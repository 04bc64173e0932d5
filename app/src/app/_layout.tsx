import { CrashedScreen } from '../features/monitoring/crashed-screen';

export { RootLayout as default } from '../features/shell/root-layout';

// A screen that crashes leaves the others standing. A layout that crashes takes them all.
export const unstable_settings = { screenErrorBoundary: CrashedScreen };
export const ErrorBoundary = CrashedScreen;
