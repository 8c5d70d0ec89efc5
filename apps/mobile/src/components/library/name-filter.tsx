import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconX from "@tabler/icons-react-native/IconX";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";

export function NameFilter({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useLingui();
  return (
    <TextField
      hideLabel
      label={t`Filter by name`}
      placeholder={t`Filter`}
      icon={IconSearch}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      value={text}
      onChangeText={onChange}
      className="mr-1 flex-1"
    >
      {text !== "" && (
        <IconButton label={t`Clear name`} icon={IconX} tone="quiet" onPress={() => onChange("")} />
      )}
    </TextField>
  );
}
