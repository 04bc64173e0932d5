import { LogScreen } from '../../../features/operator/log-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', LogScreen);
