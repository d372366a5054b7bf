import { createElement } from '../dom';
import { createIcon, type IconName } from './icons';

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
