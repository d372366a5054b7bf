import { createIcon, type IconName } from './icons';

type Child = Node | string | false | null | undefined;

/** Strings become text nodes, never markup. Absent children are left out. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children.filter(child => child instanceof Node || typeof child === 'string'));
  return element;
}

type ButtonOptions = { className: string; label: string; icon?: IconName; onPress(): void };

/** The button is the touch target, and its smaller `.face` is what is drawn. */
export function createButton({ className, label, icon, onPress }: ButtonOptions): HTMLElement {
  const labelElement = createElement('span', 'label', label);
  const face = createElement('span', 'face', icon && createIcon(icon), labelElement);
  const button = createElement('button', className, face);
  button.setAttribute('aria-label', label);
  button.addEventListener('click', onPress);
  return button;
}
