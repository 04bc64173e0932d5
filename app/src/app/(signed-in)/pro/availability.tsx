import { later } from '../../../features/shell/later';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('tradesperson', later('AvailabilityScreen'));
