import { useLingui } from "@lingui/react/macro";
import IconClock from "@tabler/icons-react-native/IconClock";
import { useAtom } from "jotai";

import { Row } from "@/components/ui/row-group";
import { cadenceAtom } from "@/state/collection/reminders";
import { showMenu } from "@/state/menu";

export function CadenceRow() {
  const { t } = useLingui();
  const [cadence, setCadence] = useAtom(cadenceAtom);
  const labels = { episode: t`For each new episode`, season: t`Only when the season is complete` };
  const choose = () =>
    showMenu({
      title: t`Remind me`,
      items: (["episode", "season"] as const).map((choice) => ({
        label: labels[choice],
        selected: choice === cadence,
        onPress: () => setCadence(choice),
      })),
    });
  return <Row icon={IconClock} label={t`Remind me`} hint={labels[cadence]} onPress={choose} />;
}
