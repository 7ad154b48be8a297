import type { Glyph } from './Icon';

/** Something that the user can do next, as banners, menus, toasts and empty states offer it. */
export interface Action {
  label: string;
  icon?: Glyph;
  onPress: () => unknown;
}
