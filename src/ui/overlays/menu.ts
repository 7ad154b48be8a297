import { create } from 'zustand';

import type { Action } from '../action';

export interface MenuItem extends Action {
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
  /** Makes it one of a set of choices. */
  checked?: boolean;
}

interface Menu {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

export const useMenu = create<{ menu?: Menu; open: boolean }>(() => ({ open: false }));

/** Opens a sheet of actions. Put a destructive one last. */
export function showMenu(menu: Menu): void {
  useMenu.setState({ menu, open: true });
}
