import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { useAtom, useAtomValue } from "jotai";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Row, RowGroup } from "@/components/ui/row-group";
import { queries } from "@/state/api";
import { errorMessage } from "@/state/error-message";
import { servicesAtom, toggled } from "@/state/home/layout";
import { regionAtom } from "@/state/region";

export function ServicePicker() {
  const { t } = useLingui();
  const region = useAtomValue(regionAtom);
  const [chosen, setChosen] = useAtom(servicesAtom);
  const { data, error, refetch } = useQuery(
    queries.shelves.providers.queryOptions({ input: { region } }),
  );
  // A service chosen in another region stays listed, so that it can be switched off.
  const services = [...new Set([...(data?.items ?? []), ...chosen])];

  return (
    <RowGroup
      title={t`Your services`}
      footer={t`“On your services” picks from what these stream in your region, which you can change in Settings.`}
    >
      {services.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2 px-3 py-2">
          {services.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={chosen.includes(name)}
              onPress={() => setChosen(toggled(chosen, name, !chosen.includes(name)))}
            />
          ))}
        </View>
      )}
      {data?.items.length === 0 && (
        <Row
          label={t`No services to choose from`}
          hint={t`This server's catalog doesn't say what streams in your region.`}
        />
      )}
      {!data && !error && <Row label={t`Loading…`} />}
      {!data && error && (
        <Row label={t`Try again`} hint={errorMessage(error)} end={null} onPress={() => refetch()} />
      )}
    </RowGroup>
  );
}
