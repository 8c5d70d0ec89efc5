export interface Dice {
  between: (low: number, high: number) => number;
  oneOf: <T>(choices: readonly [T, ...T[]]) => T;
}

/** The same seed rolls the same numbers on every device, so a title keeps its cover. */
export function seededDice(seed: string): Dice {
  let state = 0x811c9dc5;
  for (const letter of seed) state = Math.imul(state ^ letter.charCodeAt(0), 0x01000193);
  const between = (low: number, high: number) => {
    state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + 0x6d2b79f5;
    return low + (((state ^ (state >>> 13)) >>> 0) / 2 ** 32) * (high - low);
  };
  return {
    between,
    oneOf: (choices) => choices[Math.floor(between(0, choices.length))] ?? choices[0],
  };
}
