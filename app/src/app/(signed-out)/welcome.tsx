export { WelcomeScreen as default } from '../../modules/people/auth/welcome-screen';
