export { HomeScreen as default } from '../../../features/search/home-screen';
