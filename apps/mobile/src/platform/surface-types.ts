import type { WidgetName } from "@/widgets/faces";
import type { Snapshot } from "@tracker/library/surfaces/snapshot";
import type { Watching } from "@tracker/library/surfaces/watching";

export interface HomeWidgets {
  publish(name: WidgetName, snapshot: Snapshot, now: number): Promise<void>;
  /** Asks the launcher to place a widget, where an app may. False if this launcher cannot. */
  add?(name: WidgetName): Promise<boolean>;
}

/** Where the system shows "Watching now" while the app is out of sight. */
export interface StatusArea {
  /** For a system that keeps the time by itself. */
  start?(watching: Watching): Promise<void>;
  /** For one that must be told each minute. */
  update?(watching: Watching, minutesLeft: number): Promise<void>;
  end(): Promise<void>;
}

export type WatchState = "no-watch" | "no-app" | "installed";

/** The line to a paired watch. Messages are JSON text both ways. */
export interface WatchLink {
  /** Replaces what was sent before; the watch reads it when it next runs. */
  send(message: string): void;
  /** `onConnect` is called when a watch has appeared that may lack the last message. */
  listen(onMessage: (message: string) => void, onConnect: () => void): () => void;
  state(): Promise<WatchState>;
}
