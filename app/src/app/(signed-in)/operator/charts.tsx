import { ChartsScreen } from '../../../features/operator/monitoring-screens';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', ChartsScreen);
