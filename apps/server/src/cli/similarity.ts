import { Command } from "commander";

import { answerLines } from "./answer-lines";
import { withContext } from "./with-context";

export const similarityCommand = new Command("similarity")
  .description(
    "Score how alike two titles are, from 0 to 1. In: two tab-separated ids on each line",
  )
  .action(() =>
    withContext(async (context) => {
      const { openComparer } = await import("../services/picks/compare");
      const compare = await openComparer(context);
      await answerLines(
        async (line) => {
          const [a, b, ...rest] = line.split("\t").map((id) => id.trim());
          if (!a || !b || rest.length > 0)
            throw new Error("Give two title ids with a tab between.");
          return (await compare(a, b)).toFixed(6);
        },
        () => "0",
      );
    }),
  );
