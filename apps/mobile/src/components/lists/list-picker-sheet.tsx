import { useLingui } from "@lingui/react/macro";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import IconCircleDashed from "@tabler/icons-react-native/IconCircleDashed";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useAtomValue } from "jotai";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { customListsAtom } from "@/state/library/atoms";
import { editLibrary } from "@/state/library/perform";
import type { TitleSummary } from "@tracker/contract/titles";
import { addToList, type CustomList, listHas, removeFromList } from "@tracker/library/lists";

import { titleCount } from "../library/title-count";
import { ListForm } from "./list-form";

const toggle = (list: CustomList, title: TitleSummary) =>
  editLibrary([
    listHas(list, title.id) ? removeFromList(list, title.id) : addToList(list, title, Date.now()),
  ]);

/** Ticks the lists that a title is in. */
export function ListPickerSheet({ title, onClose }: { title: TitleSummary; onClose: () => void }) {
  const { t } = useLingui();
  const lists = useAtomValue(customListsAtom);
  const [creating, setCreating] = useState(false);
  const { name } = title;
  if (creating) return <ListForm first={title} onClose={() => setCreating(false)} />;
  return (
    <Sheet
      title={t`Add to list`}
      onClose={onClose}
      footer={
        <Button
          variant="tinted"
          icon={IconPlus}
          label={t`New list`}
          onPress={() => setCreating(true)}
        />
      }
    >
      <Text tone="quiet" className="px-4 pb-3">
        {lists.length > 0 ? name : t`You have no lists yet. Start one with ${name}.`}
      </Text>
      {lists.map((list) => {
        const included = listHas(list, title.id);
        return (
          <Row
            key={list.id}
            role="checkbox"
            aria-checked={included}
            label={list.name}
            hint={titleCount(list.items.length)}
            end={
              <Icon
                icon={included ? IconCircleCheckFilled : IconCircleDashed}
                size={24}
                tone={included ? "accent" : "quiet"}
              />
            }
            onPress={() => void toggle(list, title)}
          />
        );
      })}
    </Sheet>
  );
}
