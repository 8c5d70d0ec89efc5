import envPaths from "env-paths";
import { z } from "zod";

import { IN_MEMORY } from "@tracker/db/open";

import { fromCaller, isAddress, resolveLocation } from "./locations";

const USER_FOLDER = envPaths("tv-movie-tracker", { suffix: "" }).data;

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
      .default(USER_FOLDER),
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
  })
  // They are read by another process, which cannot reach this one's memory.
  .refine(({ DATA_DIR, CATALOG_SOURCES }) => DATA_DIR !== IN_MEMORY || !CATALOG_SOURCES.length, {
    path: ["CATALOG_SOURCES"],
    error: `need a folder as DATA_DIR, not ${IN_MEMORY}`,
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

const MEANINGS: Record<keyof Settings, string> = {
  PORT: "port to listen on (3000)",
  HOST: "address to listen on (127.0.0.1); 0.0.0.0 lets other devices in",
  PUBLIC_URL: "the address that viewers open",
  TRUST_PROXY: "take the client's address from X-Forwarded-For (false)",
  DATA_DIR: `folder for all data (${USER_FOLDER})`,
  CATALOG_SOURCES: "paths or addresses of catalog files, separated by commas",
  CATALOG_MIN_VOTES: "leave out IMDb titles with fewer votes (100)",
  NEWS_FEEDS: "paths or addresses of news feeds, separated by commas",
  MODEL_URL: "address of an OpenAI-compatible language model",
  MODEL_NAME: "that model's name",
  MODEL_KEY: "sent to that model as a bearer token",
  RATE_LIMIT: "requests a minute for each client (6000)",
  LOG_LEVEL: "debug, info, warn, error or silent (info)",
};

export const describeSettings = () =>
  Object.entries(MEANINGS)
    .map(([name, meaning]) => `  ${name.padEnd(19)}${meaning}`)
    .join("\n");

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
