import { EditBusinessScreen } from '../../../features/pro-setup/edit-business-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('tradesperson', EditBusinessScreen);
