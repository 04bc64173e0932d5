import { EditAddressScreen } from '../../../features/account/edit-address-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('customer', EditAddressScreen);
