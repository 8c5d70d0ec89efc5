import { t } from "@lingui/core/macro";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconCloud from "@tabler/icons-react-native/IconCloud";
import IconCpu from "@tabler/icons-react-native/IconCpu";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import { router } from "expo-router";
import { getDefaultStore, useAtomValue } from "jotai";
import { useWindowDimensions } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import {
  checkDeviceModel,
  chosenEngineAtom,
  cloudBarAtom,
  cloudRefusedAtom,
  deviceStatusAtom,
  downloadDeviceModel,
  engineAtom,
} from "@/state/assistant/engines";
import { command, offered } from "@/state/library/command";
import { type MenuItem, showMenu } from "@/state/menu";
import type { Engine } from "@tracker/recommend/conversation/sessions";

import { engineName } from "./reply-words";

const atoms = getDefaultStore();
const ROOM_FOR_NAME = 350;
/** The heading, the menu button and the gutters. */
const REST_OF_HEADER = 205;
const ICONS = { device: IconCpu, cloud: IconCloud, local: IconDeviceMobile };

const option = (engine: Engine, hint: string, disabled = false): MenuItem => ({
  label: engineName(engine),
  icon: ICONS[engine],
  hint,
  disabled,
  selected: atoms.get(engineAtom) === engine,
  onPress: () => atoms.set(chosenEngineAtom, engine),
});

function deviceOptions(): MenuItem[] {
  const status = atoms.get(deviceStatusAtom);
  if (status === "unsupported") return [];
  const hint = {
    ready: t`Local picks, with this device's language model reading your words.`,
    off: t`Needs Apple Intelligence, which is off, still downloading or not offered on this device.`,
    downloadable: t`Your browser has to download its language model first.`,
    downloading: t`Your browser is still downloading its language model.`,
  }[status];
  return [option("device", hint, status !== "ready")];
}

function cloudHint(bar: string | undefined): string {
  if (bar === "signed-out") return t`Sign in and opt in to Cloud AI to use it.`;
  if (bar === "not-opted-in") return t`Opt in to Cloud AI in Settings to use it.`;
  if (bar) return t`The server doesn't allow Cloud for your account right now.`;
  return t`Searches the whole catalog, and learns from viewers with your taste.`;
}

function showEngines() {
  const bar = atoms.get(cloudBarAtom);
  const retryCloud = () => {
    atoms.set(cloudRefusedAtom, false);
    atoms.set(chosenEngineAtom, "cloud");
  };
  showMenu({
    title: t`Engine`,
    items: [
      ...deviceOptions(),
      option("cloud", cloudHint(bar), bar !== undefined),
      option("local", t`Works offline. Your library never leaves this device.`),
      ...offered([
        atoms.get(deviceStatusAtom) === "downloadable" &&
          command(t`Download the model`, IconDownload, downloadDeviceModel),
        bar === "refused"
          ? command(t`Try Cloud again`, IconRefresh, retryCloud)
          : bar && command(t`Open Settings`, IconSettings, () => router.push("/settings")),
      ]),
    ],
  });
  void checkDeviceModel();
}

export function EnginePicker() {
  const engine = useAtomValue(engineAtom);
  const name = engineName(engine);
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < ROOM_FOR_NAME) {
    return (
      <IconButton
        label={t`Engine: ${name}`}
        icon={ICONS[engine]}
        variant="plain"
        onPress={showEngines}
      />
    );
  }
  return (
    <Chip
      label={name}
      aria-label={t`Engine: ${name}`}
      endIcon={IconChevronDown}
      onPress={showEngines}
      style={{ maxWidth: width - REST_OF_HEADER }}
    />
  );
}
