import { OperatorScreen } from '../../../features/operator/operator-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', OperatorScreen);
