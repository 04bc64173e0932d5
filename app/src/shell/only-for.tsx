import type { Role } from '@tradesman/contract/rules/roles';
import type { ComponentType, ReactNode } from 'react';
import { useUser } from '../data/session';
import { NotFoundScreen } from './not-found-screen';

/** Guards a route, for links and typed addresses. The server makes its own check. */
export function onlyFor(who: Role | 'operator', Guarded: ComponentType): ComponentType {
  return function Guard(): ReactNode {
    const { role, isOperator } = useUser();
    const allowed = who === 'operator' ? isOperator : who === role;
    return allowed ? <Guarded /> : <NotFoundScreen />;
  };
}
