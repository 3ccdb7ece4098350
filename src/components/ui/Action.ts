import type { IconName } from './Icon';

/** A command, as a toolbar, a menu or a sheet offers it. */
export interface Action {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  badgeCount?: number;
  onPress(): void;
}
