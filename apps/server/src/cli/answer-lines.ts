import { createInterface } from "node:readline";

import { messageOf } from "../errors";

/** Prints one line for each line of standard input that holds something, also when it fails. */
export async function answerLines(
  answer: (line: string) => string | Promise<string>,
  failure: (message: string) => string,
) {
  let number = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    number++;
    if (!line.trim()) continue;
    try {
      console.log(await answer(line.trim()));
    } catch (error) {
      const message = messageOf(error);
      console.error(`line ${number}: ${message}`);
      console.log(failure(message));
      process.exitCode = 1;
    }
  }
}
