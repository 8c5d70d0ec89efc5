import { Platform, TurboModuleRegistry } from "react-native";

import type { DeviceModel } from "./device-model-types";

const FIRST_IOS_WITH_MODELS = 26;

// The package throws at import where its native module is missing.
const load = async () => (await import("@react-native-ai/apple")).AppleFoundationModels;

const appleModel: DeviceModel = {
  status: async () => ((await load()).isAvailable() ? "ready" : "off"),

  async ask({ instructions, prompt, schema }) {
    const parts = await (
      await load()
    ).generateText(
      [
        { role: "system", content: instructions },
        { role: "user", content: prompt },
      ],
      { temperature: 0, schema },
    );
    return parts.map((part) => (part.type === "text" ? part.text : "")).join("");
  },
};

const isSupported =
  Number.parseInt(String(Platform.Version), 10) >= FIRST_IOS_WITH_MODELS &&
  TurboModuleRegistry.get("NativeAppleLLM") !== null;

export const deviceModel: DeviceModel | undefined = isSupported ? appleModel : undefined;
