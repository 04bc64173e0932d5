export { BlockedPeopleScreen as default } from '../../../features/moderation/blocked-people-screen';
