import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { loadFiles } from "../../src/services/catalog/load-files";
import { mergeStarter } from "../../src/services/catalog/starter";
import { startStandIn } from "../stand-in";

export const jsonLines = (...lines) => lines.map((line) => JSON.stringify(line)).join("\n");

export function folderWith(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), "tracker-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}

/** A server with an empty catalog, to load files into and read back over HTTP. */
export async function workbench() {
  const { context, client, stop } = await startStandIn({ catalog: "empty" });
  onTestFinished(stop);
  return {
    client,
    async load(files, options = {}) {
      const folder = folderWith(files);
      const messages = [];
      const onFault = (message) => messages.push(message.replaceAll(`${folder}/`, ""));
      const report = await loadFiles(context, [folder], { ...options, onFault });
      return { ...report, skipped: Object.fromEntries(report.skipped), messages };
    },
    starter: (...lines) => mergeStarter(context, folderWith({ "all.jsonl": jsonLines(...lines) })),
    indexes: () =>
      context.catalog.$client
        .query("select name from sqlite_master where type = 'index' order by name")
        .values(),
    title: (id) => client.catalog.title({ id }),
    search: async (q, type?) =>
      (await client.catalog.search({ q, type })).items.map(({ id }) => id),
  };
}
