import { AccountsScreen } from '../../../features/operator/accounts-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', AccountsScreen);
