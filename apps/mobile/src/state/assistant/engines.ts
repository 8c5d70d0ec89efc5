import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";
import { selectAtom } from "jotai/utils";

import { deviceModel } from "@/platform/device-model";
import type { DeviceModelStatus } from "@/platform/device-model-types";
import { engineSchema, type Engine, type Exchange } from "@tracker/recommend/conversation/sessions";

import { memberAtom } from "../account/session";
import { preferenceAtom } from "../preferences";
import { showToast } from "../toast";

const atoms = getDefaultStore();

export const chosenEngineAtom = preferenceAtom("assistant-engine", engineSchema, "local");

export const deviceStatusAtom = atom<DeviceModelStatus>("unsupported");

/** Set by a 403, until the member or their opt-in changes or they ask to try again. */
export const cloudRefusedAtom = atom(false);

const consentAtom = selectAtom(memberAtom, (member) => member?.cloudAiOptIn && member.id);
atoms.sub(consentAtom, () => atoms.set(cloudRefusedAtom, false));

/** What keeps the cloud engine from being used, if anything does. */
export const cloudBarAtom = atom((get): Exchange["fallback"] => {
  const member = get(memberAtom);
  if (!member) return "signed-out";
  if (!member.cloudAiOptIn) return "not-opted-in";
  return get(cloudRefusedAtom) ? "refused" : undefined;
});

/** The best engine that needs no server. */
export const offlineEngineAtom = atom<Engine>((get) =>
  get(deviceStatusAtom) === "ready" ? "device" : "local",
);

/** The engine that the next question goes to. */
export const engineAtom = atom<Engine>((get) => {
  const chosen = get(chosenEngineAtom);
  return chosen === "local" || (chosen === "cloud" && !get(cloudBarAtom))
    ? chosen
    : get(offlineEngineAtom);
});

export async function checkDeviceModel() {
  const status = await deviceModel?.status().catch(() => undefined);
  atoms.set(deviceStatusAtom, status ?? "unsupported");
}

export async function downloadDeviceModel() {
  atoms.set(deviceStatusAtom, "downloading");
  try {
    await deviceModel?.download?.();
    atoms.set(chosenEngineAtom, "device");
    showToast({ message: t`The on-device model is ready` });
  } catch {
    showToast({
      tone: "error",
      message: t`The browser couldn't download its model. Try again later.`,
    });
  }
  await checkDeviceModel();
}
