import { QualificationsScreen } from '../../../features/qualifications/qualifications-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('tradesperson', QualificationsScreen);
