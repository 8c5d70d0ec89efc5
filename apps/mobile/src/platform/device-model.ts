import type { DeviceModel } from "./device-model-types";

/** Android offers no model that every app may use. */
export const deviceModel: DeviceModel | undefined = undefined;
