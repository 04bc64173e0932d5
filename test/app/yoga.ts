import { StyleSheet } from 'react-native';
import { Align, Edge, Errata, FlexDirection, Gutter, loadYoga, PositionType, Wrap } from 'yoga-layout/load';

const SIZES = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'aspectRatio'];
const FLEX = ['flex', 'flexGrow', 'flexShrink', 'flexBasis'];
const EDGES = ['', 'Horizontal', 'Vertical', 'Start', 'End', 'Top', 'Bottom'];

const viewsIn = (element) =>
  element.children.flatMap((child) => (typeof child.type === 'string' ? [child] : viewsIn(child)));

/** An element's size, once Yoga has laid out its screen at 390 points wide. A letter is half as wide as it is high. */
export async function sizeOnPhone(element) {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  // As in React Native, which keeps Yoga's old departures from CSS.
  config.setErrata(Errata.All);
  const nodes = new Map();

  function toNode(view) {
    const style = StyleSheet.flatten([view.props.style, view.props.contentContainerStyle]);
    const node = Yoga.Node.create(config);
    nodes.set(view, node);
    for (const name of [...SIZES, ...FLEX].filter((name) => name in style))
      node[`set${name[0].toUpperCase()}${name.slice(1)}`](style[name]);
    for (const edge of EDGES) node.setPadding(Edge[edge || 'All'], style[`padding${edge}`]);
    node.setBorder(Edge.All, style.borderWidth ?? 0);
    node.setGap(Gutter.All, style.gap);
    if (style.flexDirection === 'row') node.setFlexDirection(FlexDirection.Row);
    if (style.flexWrap === 'wrap') node.setFlexWrap(Wrap.Wrap);
    if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
    if ((style.alignItems ?? 'stretch') !== 'stretch') node.setAlignItems(Align.Center);

    if (view.type === 'Text') {
      const width = (String(view.props.children).length * style.fontSize) / 2;
      node.setMeasureFunc(() => ({ width, height: style.lineHeight }));
    } else viewsIn(view).forEach((child, index) => node.insertChild(toNode(child), index));
    return node;
  }

  let main = element;
  while (main.props.role !== 'main') main = main.parent;
  toNode(main).calculateLayout(390, undefined);
  const { width, height } = nodes.get(element).getComputedLayout();
  return { width, height };
}
