import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { addressText, type Address } from './address';

interface SavedAddressRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'detail'> {
  address: Address & { label: string };
}

export function SavedAddressRow({ address, ...row }: SavedAddressRowProps): ReactNode {
  const text = addressText(address);
  return <ListRow title={address.label || text} detail={address.label && text} {...row} />;
}
