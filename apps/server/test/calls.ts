import { isContractProcedure } from "@orpc/contract";

/** The dotted name of every call in a contract, or in a part of it. */
export const callsOf = (node: object, path: string[] = []): string[] =>
  isContractProcedure(node)
    ? [path.join(".")]
    : Object.entries(node).flatMap(([name, child]) => callsOf(child, [...path, name]));

/** Makes a call by its dotted name, and gives its status whether or not it succeeds. */
export function invoke(client: object, call: string, input: unknown) {
  const send = call.split(".").reduce((node, name) => Reflect.get(node, name), client);
  return (send as (input: unknown) => Promise<unknown>)(input).then(
    (answer) => ({ status: 200, answer }),
    ({ status, message }) => ({ status, answer: message }),
  );
}
