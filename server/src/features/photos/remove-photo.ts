import type { RemoveItem } from '../../user-content';

export const removePhoto: RemoveItem = (trx, { id }) =>
  trx.deleteFrom('photos').where('id', '=', id).execute();
