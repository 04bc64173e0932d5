export { SignedOutLayout as default } from '../../features/shell/signed-out-layout';
