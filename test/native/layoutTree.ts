// Queries on the native view trees of both widget libraries.

function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(child => child?.type);
  return [node, ...children.flatMap(listNodes)];
}

export function findNodes(tree, predicate) {
  return listNodes(tree).filter(predicate);
}

export function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? props.title ?? []);
}

/** iOS only. */
export function findModifier(node, type) {
  return node.props.modifiers?.find(modifier => modifier.$type === type);
}
