import { BusyScreen } from '../../../features/availability/busy-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('tradesperson', BusyScreen);
