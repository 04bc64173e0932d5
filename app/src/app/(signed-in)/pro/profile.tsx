import { later } from '../../../shell/later';
import { onlyFor } from '../../../shell/only-for';

export default onlyFor('tradesperson', later('ProfileAndServicesScreen'));
