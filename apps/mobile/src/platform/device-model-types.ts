import type { LanguageModel } from "@tracker/recommend/model/language-model";

/** `off` awaits the system's settings; `downloadable` awaits `download`. */
export type DeviceModelStatus = "unsupported" | "off" | "downloadable" | "downloading" | "ready";

/** The language model that the device itself offers. */
export interface DeviceModel {
  status: () => Promise<DeviceModelStatus>;
  /** Call it straight from a tap. */
  download?: () => Promise<void>;
  ask: (question: Parameters<LanguageModel>[0], signal: AbortSignal) => Promise<string>;
}
