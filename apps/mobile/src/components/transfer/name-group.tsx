import { plural } from "@lingui/core/macro";

import { Row, RowGroup } from "@/components/ui/row-group";

const NAMES_SHOWN = 8;

/** The first few of some titles' names, short enough that the reason under them is seen. */
export function NameGroup(props: { title: string; names: readonly string[]; footer: string }) {
  const { title, names, footer } = props;
  if (names.length === 0) return null;
  const shown = [...new Set(names)].slice(0, NAMES_SHOWN);
  const more = names.length - shown.length;
  return (
    <RowGroup title={title} footer={footer}>
      {shown.map((name) => (
        <Row key={name} label={name} />
      ))}
      {more > 0 && <Row label={plural(more, { one: "and # more", other: "and # more" })} />}
    </RowGroup>
  );
}
