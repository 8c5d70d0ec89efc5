import { useLingui } from "@lingui/react/macro";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import { useAtomValue } from "jotai";
import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { makeRoom, resumeTyping } from "@/platform/typing";
import { ask, isThinkingAtom } from "@/state/assistant/ask";
import { MAX_PROMPT_LENGTH } from "@tracker/contract/assistant-request";

export function Composer({ isFollowUp }: { isFollowUp: boolean }) {
  const { t } = useLingui();
  const isThinking = useAtomValue(isThinkingAtom);
  const [draft, setDraft] = useState("");
  const prompt = draft.trim();
  const excess = prompt.length - MAX_PROMPT_LENGTH;
  const canSend = prompt !== "" && excess <= 0 && !isThinking;

  const field = useRef<TextInput>(null);
  useEffect(() => {
    const input = field.current;
    // The frame lets the controls of the last answer go first.
    if (isThinking) return () => void requestAnimationFrame(() => resumeTyping(input));
  }, [isThinking]);

  function send() {
    if (!canSend) return;
    setDraft("");
    makeRoom();
    void ask(prompt);
  }

  return (
    <TextField
      ref={field}
      hideLabel
      label={t`Ask the assistant`}
      placeholder={isFollowUp ? t`Ask or refine` : t`Ask for anything`}
      error={
        excess > 0
          ? t`A request can be at most ${MAX_PROMPT_LENGTH} characters. This is ${excess} over.`
          : undefined
      }
      value={draft}
      onChangeText={setDraft}
      onSubmitEditing={send}
      enterKeyHint="send"
      submitBehavior="submit"
      className="px-4 pb-3"
    >
      <IconButton
        label={t`Send`}
        icon={IconArrowUp}
        variant="solid"
        disabled={!canSend}
        onPress={send}
        className="mr-0.5"
      />
    </TextField>
  );
}
