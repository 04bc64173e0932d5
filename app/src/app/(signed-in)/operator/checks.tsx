import { ChecksScreen } from '../../../features/operator/checks-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', ChecksScreen);
