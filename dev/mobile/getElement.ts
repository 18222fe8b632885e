export function getElement<Type extends Element>(parent: ParentNode, selector: string, type: new () => Type): Type {
  const element = parent.querySelector(selector);
  if (!(element instanceof type)) throw new Error(`selector "${selector}" matches no ${type.name}`);
  return element;
}
