import { ProfileSetupScreen } from '../../features/account/profile-setup-screen';
import { onlyFor } from '../../features/shell/only-for';

export default onlyFor('customer', ProfileSetupScreen);
