import { StyleSheet } from 'react-native';
import { Align, Edge, Errata, FlexDirection, Gutter, loadYoga, PositionType, Wrap } from 'yoga-layout/load';

const SCREEN_WIDTH = 390;
const SIZES = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'aspectRatio'];
const FLEX = ['flex', 'flexGrow', 'flexShrink', 'flexBasis'];
const INSETS = { left: Edge.Left, start: Edge.Start, right: Edge.Right, end: Edge.End, inset: Edge.All };

let Yoga: Awaited<ReturnType<typeof loadYoga>>;
beforeAll(async () => void (Yoga = await loadYoga()));

export const isSheet = (view) => !!view.props.onAccessibilityEscape;

/** A sheet has a window of its own. */
const viewsIn = (element) =>
  (element.children ?? [])
    .filter((child) => typeof child !== 'string' && !isSheet(child))
    .flatMap((child) => (typeof child.type === 'string' ? [child] : viewsIn(child)));

export const wordsOf = (element): string =>
  typeof element === 'string' ? element : (element.children ?? []).map(wordsOf).join('');

function applyStyle(node, name: string, value) {
  const [, box, edge] = /^(padding|margin)(.*)/.exec(name) ?? [];
  if (box) node[box === 'margin' ? 'setMargin' : 'setPadding'](Edge[edge || 'All'], value);
  else if (SIZES.includes(name) || FLEX.includes(name))
    node[`set${name[0].toUpperCase()}${name.slice(1)}`](value);
  else if (name === 'borderWidth') node.setBorder(Edge.All, value);
  else if (name in INSETS) node.setPosition(INSETS[name], value);
  else if (name === 'gap') node.setGap(Gutter.All, value);
  else if (name === 'alignItems') node.setAlignItems(value === 'stretch' ? Align.Stretch : Align.Center);
  else if (name === 'alignSelf') node.setAlignSelf(value === 'stretch' ? Align.Stretch : Align.Center);
  else if (value === 'row') node.setFlexDirection(FlexDirection.Row);
  else if (value === 'wrap') node.setFlexWrap(Wrap.Wrap);
  else if (value === 'absolute') node.setPositionType(PositionType.Absolute);
}

/** Gives each view's frame. A letter is half as wide as it is high. */
function layOut(root, errata: Errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);

  function toNode(view) {
    const style = StyleSheet.flatten([view.props.style, view.props.contentContainerStyle]);
    const node = Yoga.Node.create(config);
    for (const name in style) if (style[name] !== undefined) applyStyle(node, name, style[name]);
    if (view.type === 'Text') {
      const length = (wordsOf(view).length * style.fontSize) / 2;
      node.setMeasureFunc((room) => {
        const width = Math.min(length, room >= 0 ? room : Infinity);
        return { width, height: style.lineHeight * Math.ceil(length / Math.max(width, 1)) };
      });
    } else if (!view.props.horizontal) {
      viewsIn(view).forEach((child, index) => node.insertChild(toNode(child), index));
    }
    return node;
  }

  const frames = new Map<any, { right: number; width: number; height: number }>();
  function read(view, node, offset: number) {
    const { left, width, height } = node.getComputedLayout();
    frames.set(view, { right: offset + left + width, width, height });
    if (node.getChildCount() > 0)
      viewsIn(view).forEach((child, index) => read(child, node.getChild(index), offset + left));
  }

  const tree = toNode(root);
  tree.calculateLayout(SCREEN_WIDTH, undefined);
  read(root, tree, 0);
  tree.freeRecursive();
  return frames;
}

export function sizeOnPhone(element) {
  let main = element;
  while (main.props.role !== 'main') main = main.parent;
  const { width, height } = layOut(main, Errata.All).get(element)!;
  return { width, height };
}

/**
 * Names what runs off a screen or a sheet, or is squeezed to nothing. React Native keeps Yoga's old departures
 * from CSS, so it also names each control whose width depends on them. What scrolls sideways is left out.
 */
export function layoutFaultsIn(root): string[] {
  const byCss = layOut(root, Errata.None);
  return [...layOut(root, Errata.All)].flatMap(([view, { right, width }]) => {
    if (view.type !== 'Text' && view.type !== 'TextInput' && !view.props.accessible) return [];
    const name = view.props.accessibilityLabel ?? view.props['aria-label'] ?? wordsOf(view);
    if (right > SCREEN_WIDTH + 1) return `“${name}” runs off the edge`;
    if (name && width < 1) return `“${name}” has no room`;
    return view.props.accessible && Math.abs(width - byCss.get(view)!.width) > 1
      ? `“${name}” differs from CSS`
      : [];
  });
}
