import type { Icon } from "@tabler/icons-react-native";
import { atom, getDefaultStore } from "jotai";

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: Icon;
  /** Set on every item of a menu that picks one of several. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  message?: string;
  items: MenuItem[];
}

export const openMenuAtom = atom<Menu | null>(null);

/** Opens the app's one action sheet: long-press menus, pickers and confirmations. */
export function showMenu(menu: Menu) {
  getDefaultStore().set(openMenuAtom, menu);
}
