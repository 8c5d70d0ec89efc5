import type { DeviceModel } from "./device-model-types";

/** As much of the browsers' Prompt API as is used here. */
interface PromptApi {
  availability: (options: object) => Promise<keyof typeof STATUSES>;
  create: (options: object) => Promise<{
    prompt: (text: string, options: object) => Promise<string>;
    destroy: () => void;
  }>;
}

const STATUSES = {
  unavailable: "unsupported",
  downloadable: "downloadable",
  downloading: "downloading",
  available: "ready",
} as const;
const ENGLISH = [{ type: "text", languages: ["en"] }];
const OPTIONS = { expectedInputs: ENGLISH, expectedOutputs: ENGLISH };

const builtIn = (globalThis as { LanguageModel?: PromptApi }).LanguageModel;

export const deviceModel: DeviceModel | undefined = builtIn && {
  status: async () => STATUSES[await builtIn.availability(OPTIONS)],

  download: async () => (await builtIn.create(OPTIONS)).destroy(),

  async ask({ instructions, prompt, schema }, signal) {
    const initialPrompts = [{ role: "system", content: instructions }];
    const session = await builtIn.create({ ...OPTIONS, initialPrompts, signal });
    try {
      return await session.prompt(prompt, { responseConstraint: schema, signal });
    } finally {
      session.destroy();
    }
  },
};
