import envPaths from "env-paths";
import { z } from "zod";

import { IN_MEMORY } from "@tracker/db/open";

import { fromCaller, isAddress, resolveLocation } from "./locations";

const PORT_RULE = "must be a whole number from 0 to 65535";
const RATE_RULE = "must be a whole number of requests a minute";

const address = z.url({ protocol: /^https?$/, error: "must be an http(s) address" });

const locations = z
  .string()
  .transform((list) => list.split(",").flatMap((each) => each.trim() || []))
  .pipe(
    z.array(
      z
        .string()
        .refine(
          (each) => (isAddress(each) ? URL.canParse(each) : !each.includes("://")),
          "must list paths or http(s) addresses, separated by commas",
        )
        .transform(resolveLocation),
    ),
  )
  .default([]);

const settingsSchema = z
  .object({
    PORT: z
      .string()
      .regex(/^\d+$/, PORT_RULE)
      .transform(Number)
      .pipe(z.number().max(65_535, PORT_RULE))
      .default(3000),
    HOST: z
      .union([z.hostname(), z.ipv6()], "must be a host name or an IP address")
      .default("127.0.0.1"),
    PUBLIC_URL: address.transform((url) => url.replace(/\/+$/, "")).optional(),
    DATA_DIR: z
      .string()
      .transform((folder) => (folder === IN_MEMORY ? folder : fromCaller(folder)))
      .default(envPaths("tv-movie-tracker", { suffix: "" }).data),
    CATALOG_SOURCES: locations,
    CATALOG_MIN_VOTES: z
      .string()
      .regex(/^\d+$/, "must be a whole number")
      .transform(Number)
      .default(100),
    NEWS_FEEDS: locations,
    MODEL_URL: address.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    TRUST_PROXY: z.stringbool("must be true or false").default(false),
    RATE_LIMIT: z.coerce.number(RATE_RULE).int(RATE_RULE).positive(RATE_RULE).default(6000),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .refine((settings) => !settings.MODEL_URL || settings.MODEL_NAME, {
    path: ["MODEL_NAME"],
    error: "must be set along with MODEL_URL",
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. A bad one throws an error that names it. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Bad setting. ${faults.join("; ")}.`);
}
