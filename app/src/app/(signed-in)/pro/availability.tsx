import { AvailabilityScreen } from '../../../features/availability/availability-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('tradesperson', AvailabilityScreen);
