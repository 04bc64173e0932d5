import { configure, fireEvent, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

/** A browser shows text outside a `<Text>`. A phone does not. */
function bareTextIn(node: any): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(bareTextIn);
}

export async function press(name: string | RegExp, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  expect(bareTextIn(screen.toJSON())).toEqual([]);
  fireEvent.press(control);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text: string | RegExp) => screen.findAllByText(text);
