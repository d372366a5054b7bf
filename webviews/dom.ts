/** Skips absent `children`, so that a caller can write `condition && child`. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string | false | null | undefined)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children.filter(child => child instanceof Node || typeof child === 'string'));
  return element;
}
