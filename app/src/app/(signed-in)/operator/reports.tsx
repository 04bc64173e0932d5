import { ReportsScreen } from '../../../features/operator/reports-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', ReportsScreen);
