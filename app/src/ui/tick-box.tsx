import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';

/** Only a picture: the row around it is the checkbox. */
export function TickBox({ ticked }: { ticked: boolean }): ReactNode {
  return ticked ? (
    <Icon icon={SquareCheck} size="large" color="primary" fill="primaryTint" />
  ) : (
    <Icon icon={Square} size="large" />
  );
}
