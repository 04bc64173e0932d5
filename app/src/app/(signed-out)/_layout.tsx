export { SignedOutLayout as default } from '../../shell/signed-out-layout';
