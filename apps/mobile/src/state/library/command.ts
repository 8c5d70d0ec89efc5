import type { Icon } from "@tabler/icons-react-native";

/** One thing that the viewer can do. Spread it into a `Button`, an `IconButton`, a `Row` or a menu. */
export interface Command {
  label: string;
  icon: Icon;
  destructive?: boolean;
  onPress: () => void;
}

export const command = (label: string, icon: Icon, run: () => unknown): Command => ({
  label,
  icon,
  onPress: () => void run(),
});

/** The commands among `entries` whose condition held. */
export const offered = (entries: readonly (Command | false | undefined)[]): Command[] =>
  entries.filter((entry) => !!entry);
