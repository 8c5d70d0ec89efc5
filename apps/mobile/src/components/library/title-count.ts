import { plural } from "@lingui/core/macro";

export const titleCount = (count: number) => plural(count, { one: "# title", other: "# titles" });
