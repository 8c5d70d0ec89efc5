import { useLingui } from "@lingui/react/macro";
import IconLogin2 from "@tabler/icons-react-native/IconLogin2";
import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { memberAtom } from "@/state/account/session";
import { signIn } from "@/state/account/sign-in";

/** Stands in for its children until the viewer has signed in. `hint` says what they would find. */
export function MembersOnly({ hint, children }: PropsWithChildren<{ hint: string }>) {
  const { t } = useLingui();
  if (useAtomValue(memberAtom)) return children;
  return (
    <EmptyState
      icon={IconLogin2}
      title={t`Sign in to see this`}
      hint={hint}
      action={{ label: t`Sign in`, onPress: () => void signIn() }}
    />
  );
}
