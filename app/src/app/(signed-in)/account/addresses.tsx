import { SavedAddressesScreen } from '../../../features/account/saved-addresses-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('customer', SavedAddressesScreen);
