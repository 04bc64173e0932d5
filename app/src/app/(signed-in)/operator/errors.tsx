import { ErrorsScreen } from '../../../features/operator/monitoring-screens';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', ErrorsScreen);
