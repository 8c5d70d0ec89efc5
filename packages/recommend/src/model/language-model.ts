/** Well inside the ten seconds after which the app gives up on the server. */
export const MODEL_TIMEOUT_MS = 6000;

/** Answers with JSON text. It rejects when the model fails or takes over `MODEL_TIMEOUT_MS`. */
export type LanguageModel = (question: {
  instructions: string;
  prompt: string;
  schema: Record<string, unknown>;
}) => Promise<string>;
