import { createRequiredContext } from '../../utils/createRequiredContext';
import type { IconName } from '../Icon';

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True by default: most questions guard a destructive action. */
  isDestructive?: boolean;
};

export type MenuItem = {
  label: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export type Menu = { title?: string; items: MenuItem[] };

export type Overlays = {
  showToast(message: string): void;
  showMenu(menu: Menu): void;
  /** Resolves to false if the user cancels or dismisses the question. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
};

export const [OverlayContext, useOverlays] = createRequiredContext<Overlays>('OverlayContext');
