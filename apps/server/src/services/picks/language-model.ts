import { z } from "zod";

import { type LanguageModel, MODEL_TIMEOUT_MS } from "@tracker/recommend/model/language-model";

import type { Context } from "../../context";

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

/** The operator's OpenAI-compatible server, if one is set. It is sent the prompt and nothing else. */
export function operatorModel({ settings, log }: Context): LanguageModel | undefined {
  const { MODEL_URL, MODEL_NAME, MODEL_KEY } = settings;
  if (!MODEL_URL) return undefined;
  const url = new URL(MODEL_URL);
  url.pathname = url.pathname.replace(/(?:\/chat\/completions)?\/?$/, "/chat/completions");

  return async ({ instructions, prompt, schema }) => {
    let status: number | undefined;
    try {
      const response = await fetch(url, {
        method: "POST",
        redirect: "error",
        signal: AbortSignal.timeout(MODEL_TIMEOUT_MS),
        headers: {
          "content-type": "application/json",
          ...(MODEL_KEY && { authorization: `Bearer ${MODEL_KEY}` }),
        },
        body: JSON.stringify({
          model: MODEL_NAME,
          temperature: 0,
          max_tokens: 400,
          messages: [
            { role: "system", content: instructions },
            { role: "user", content: prompt },
          ],
          response_format: { type: "json_schema", json_schema: { name: "filters", schema } },
        }),
      });
      status = response.status;
      return completionSchema.parse(await response.json()).choices[0]!.message.content;
    } catch (error) {
      // Only the kind of error: its message may quote the prompt.
      log.warn({ status, error: (error as Error).name }, "The model at MODEL_URL gave no answer");
      throw error;
    }
  };
}
