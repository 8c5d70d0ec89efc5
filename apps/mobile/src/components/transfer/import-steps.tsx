import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import {
  carryOut,
  type ImportStep,
  importStepAtom,
  matchHistory,
  prepareImport,
  readFiles,
  resetImport,
} from "@/state/transfer/import-flow";
import { additions, matchOutcome, sourceName } from "@/state/transfer/import-wording";
import { undoLastImport } from "@/state/transfer/last-import";

import { ImportCounts, ImportLeftovers } from "./import-report";
import { ImportStart } from "./import-start";
import { Panel } from "./panel";

type At<Name extends ImportStep["step"]> = Extract<ImportStep, { step: Name }>;

function Cancel() {
  const { t } = useLingui();
  return <Button variant="plain" label={t`Cancel`} onPress={resetImport} />;
}

function Working({ stage, share }: At<"working">) {
  const { t } = useLingui();
  const title = {
    reading: t`Reading your files`,
    matching: t`Finding your titles`,
    saving: t`Saving`,
  }[stage];
  // The second half of saving comes after the commit.
  const canCancel = stage !== "saving" || share < 0.5;
  return (
    <Panel title={title} message={t`You can use the rest of the app meanwhile.`}>
      <ProgressBar label={title} value={share} className="my-3" />
      {canCancel && <Cancel />}
    </Panel>
  );
}

function DateOrderQuestion({ files, file, example }: At<"date-order">) {
  const { t } = useLingui();
  const load = async () => files;
  return (
    <Panel
      title={t`Day or month first?`}
      message={t`${file} has dates such as ${example}, which could be read either way.`}
    >
      <Button
        variant="tinted"
        label={t`Day first (31/12)`}
        onPress={() => readFiles(load, "day-first")}
      />
      <Button
        variant="tinted"
        label={t`Month first (12/31)`}
        onPress={() => readFiles(load, "month-first")}
      />
      <Cancel />
    </Panel>
  );
}

function NoCatalog({ history }: At<"no-catalog">) {
  const { t } = useLingui();
  return (
    <Panel
      title={t`The catalog can't be reached`}
      message={t`You can import now all the same. Your titles stay private until the server answers, and then match by themselves.`}
    >
      <Button label={t`Try again`} onPress={() => matchHistory(history)} />
      <Button
        variant="tinted"
        label={t`Continue without it`}
        onPress={() => matchHistory(history, { offline: true })}
      />
      <Cancel />
    </Panel>
  );
}

function Preview({ plan }: At<"preview">) {
  const { t } = useLingui();
  const { summary } = plan;
  const source = sourceName(summary.formats);
  const added = additions(summary);
  return (
    <>
      <Panel title={t`From ${source}`} message={matchOutcome(summary)}>
        <ImportCounts summary={summary} />
        {plan.edits.length > 0 ? (
          <>
            <Text>{t`Importing adds ${added} to your library.`}</Text>
            <Button label={t`Import`} onPress={() => carryOut(plan)} />
            <Cancel />
          </>
        ) : (
          <>
            <Text>{t`All of this is in your library already.`}</Text>
            <Button variant="plain" label={t`Done`} onPress={resetImport} />
          </>
        )}
      </Panel>
      <ImportLeftovers summary={summary} />
    </>
  );
}

function Done({ summary }: At<"done">) {
  const { t } = useLingui();
  const undo = useMutation({
    mutationFn: undoLastImport,
    networkMode: "always",
    onSuccess: (undone) => undone && resetImport(),
  });
  const added = additions(summary);
  const unmatched = summary.unmatched.length;
  function openQueue() {
    router.dismissTo("/ready");
    resetImport();
  }
  return (
    <Panel title={t`Your history is here`} message={t`Added ${added}.`}>
      <ImportCounts summary={summary} />
      <Button label={t`See what's next`} onPress={openQueue} />
      {unmatched > 0 && (
        <Button
          variant="tinted"
          label={plural(unmatched, {
            one: "Review # unmatched title",
            other: "Review # unmatched titles",
          })}
          onPress={() => router.push("/unmatched")}
        />
      )}
      <Button variant="plain" label={t`Import more`} onPress={resetImport} />
      <Button
        variant="ghost"
        label={t`Undo import`}
        busy={undo.isPending}
        onPress={() => undo.mutate()}
      />
    </Panel>
  );
}

export function ImportSteps() {
  const now = useAtomValue(importStepAtom);
  useEffect(() => prepareImport(), []);
  switch (now.step) {
    case "working":
      return <Working {...now} />;
    case "date-order":
      return <DateOrderQuestion {...now} />;
    case "no-catalog":
      return <NoCatalog {...now} />;
    case "preview":
      return <Preview {...now} />;
    case "done":
      return <Done {...now} />;
    default:
      return <ImportStart failure={now.failure} />;
  }
}
