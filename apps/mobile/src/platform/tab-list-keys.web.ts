import type { KeyboardEvent } from "react";

/** Spread on a tab list: the arrows, Home and End move the focus along it. */
export const tabListKeys = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const tabs = [...event.currentTarget.querySelectorAll<HTMLElement>("[role=tab]")];
    const at = tabs.indexOf(event.target as HTMLElement);
    const to = { ArrowLeft: at - 1, ArrowRight: at + 1, Home: 0, End: -1 }[event.key];
    // With these held, an arrow is the browser's Back or Forward.
    if (to === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    tabs.at(to % tabs.length)?.focus();
  },
};
