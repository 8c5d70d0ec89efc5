import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { todayAtom } from "@/state/clock";
import { formatDay } from "@tracker/i18n/format";
import { localDate, timeOnDate } from "@tracker/library/aired";

const EARLIEST = "1900-01-01";

/** Takes `2024-3-9`, `2024/03/09` and `20240309` alike. */
function readDate(typed: string): string | undefined {
  const [, year, month = "", day = ""] =
    /^(\d{4})(?:\D|(?=\d{4}$))(\d\d?)\D?(\d\d?)$/.exec(typed.trim()) ?? [];
  const date = z.iso
    .date()
    .safeParse(`${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`).data;
  return date && date >= EARLIEST ? date : undefined;
}

interface Props {
  at: number | null;
  onPick: (at: number) => void;
  onClose: () => void;
}

export function WatchDateSheet({ at, onPick, onClose }: Props) {
  const { t } = useLingui();
  const today = useAtomValue(todayAtom);
  const [typed, setTyped] = useState(at === null ? today : localDate(at));
  const [error, setError] = useState<string>();
  const date = readDate(typed);

  function save() {
    if (!date) return setError(t`Enter a year, month and day, such as ${today}.`);
    if (date > today) return setError(t`That day hasn't come yet.`);
    onClose();
    onPick(Math.min(timeOnDate(date), Date.now()));
  }

  return (
    <Sheet
      title={t`When did you watch it?`}
      onClose={onClose}
      footer={<Button label={t`Save date`} onPress={save} />}
    >
      <View className="px-4">
        <TextField
          label={t`Date`}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={save}
          hint={date ? formatDay(date, { dateStyle: "full" }) : t`Year, month, day`}
          error={error}
          inputMode="numeric"
          maxLength={12}
          selectTextOnFocus
        />
      </View>
    </Sheet>
  );
}
