import { setTimeout as pause } from 'node:timers/promises';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import { isSheet, layoutFaultsIn, wordsOf } from './yoga';

const PATIENCE = 30_000;

configure({ asyncUtilTimeout: PATIENCE });
// A real server answers when it will, so no update can be wrapped in `act`.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** What a browser would forgive and a phone would not. */
function faultsIn(view): string[] {
  if (typeof view === 'string') return [`“${view}” is outside a <Text>`];
  if (view.type === 'Text' || view.props['aria-hidden']) return [];
  const isScreenOrSheet = view.props.role === 'main' || isSheet(view);
  return [...(isScreenOrSheet ? layoutFaultsIn(view) : []), ...(view.children ?? []).flatMap(faultsIn)];
}

/** Waits for an element, checks all that is then on show, and acts before the app can draw again. */
async function step<Result>(wanted: string | RegExp, query: () => any[], action: (element) => Result) {
  const end = Date.now() + PATIENCE;
  let element;
  await pause();
  while (!(element = query()[0])) {
    if (Date.now() > end)
      throw new Error(`${wanted} is not among: ${screen.queryAllByText(/./).map(wordsOf).join(' | ')}`);
    await pause(100);
  }
  expect([screen.toJSON()].flat().flatMap(faultsIn)).toEqual([]);
  return action(element);
}

export const see = (text: string | RegExp) =>
  step(
    text,
    () => screen.queryAllByText(text),
    (element) => element,
  );

export const withControl = <Result>(name: string | RegExp, role: string, action: (element) => Result) =>
  step(name, () => screen.queryAllByRole(role, { name, disabled: false, busy: false }), action);

export const withLabelled = <Result>(label: string, action: (element) => Result) =>
  step(label, () => screen.queryAllByLabelText(label), action);

export const press = (name: string | RegExp, role = 'button') => withControl(name, role, fireEvent.press);

export const type = (label: string, text: string) =>
  withLabelled(label, (field) => fireEvent.changeText(field, text));

export function closest(element, matches: (element: any) => unknown) {
  return !element || matches(element) ? element : closest(element.parent, matches);
}

export async function chooseRueExemple() {
  await type('Search for an address', '12 rue exemple paris');
  await press(/12 Rue Exemple/);
}
