import { i18n } from "@tracker/i18n/i18n";

/** With one decimal while that still matters. */
export const formatHours = (minutes: number) =>
  i18n.number(minutes / 60, { maximumFractionDigits: minutes < 6000 ? 1 : 0 });

export const formatShare = (share: number) => i18n.number(share, { style: "percent" });
