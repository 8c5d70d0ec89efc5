import { t } from "@lingui/core/macro";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import { useForm, useStore } from "@tanstack/react-form";
import { useEffect, useState } from "react";
import { ActivityIndicator, Keyboard, Platform, type TextStyle, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { characterCount, tooLong } from "@/components/ui/text-limit";
import { signIn } from "@/state/account/sign-in";
import { explain } from "@/state/community/act";
import {
  draftedWords,
  keepWords,
  onDraftGone,
  postComment,
  type Words,
} from "@/state/community/comments";
import { colors } from "@/theme/colors";
import {
  commentBodySchema,
  MAX_COMMENT_LENGTH,
  type Spoiler,
} from "@tracker/contract/community/discussions";
import type { KnownTitle } from "@tracker/library/store/editor";

import { SpoilerSelector } from "./spoiler-selector";

/** The room that is left shows once it is this little. */
const COUNTED_FROM = 200;

/** One line that grows to four or so, which leaves the thread in view above a keyboard. */
const GROWING: TextStyle = {
  minHeight: 48,
  maxHeight: 120,
  outlineWidth: 0,
  ...Platform.select({ web: { fieldSizing: "content", resize: "none" } }),
};

function notPosted(error: unknown) {
  const why = explain(error, { 429: t`You're commenting quickly. Wait a minute and try again.` });
  return t`${why} Your comment is kept.`;
}

interface Props {
  title: KnownTitle;
  /** The tag that a new comment starts with. */
  presetTag: Spoiler | null;
  onPosted: () => void;
}

export function CommentBox({ title, presetTag, onPosted }: Props) {
  const [defaultValues] = useState((): Words => {
    const draft = draftedWords(title.id);
    return { body: draft?.body ?? "", spoiler: draft?.spoiler ?? presetTag };
  });
  const [failure, setFailure] = useState<string>();
  const form = useForm({
    defaultValues,
    listeners: {
      onChange({ formApi }) {
        setFailure(undefined);
        keepWords(title.id, formApi.state.values);
      },
    },
    async onSubmit({ value }) {
      setFailure(undefined);
      if (!(await signIn())) return;
      try {
        await postComment(title.id, value);
        Keyboard.dismiss();
        onPosted();
      } catch (error) {
        setFailure(notPosted(error));
      }
    },
  });
  // The post may be an earlier visit's to this thread, or another tab's.
  useEffect(
    () =>
      onDraftGone(title.id, () => {
        if (form.state.values.body)
          form.reset({ body: "", spoiler: presetTag }, { keepDefaultValues: true });
      }),
    [form, presetTag, title.id],
  );
  const body = useStore(form.store, ({ values }) => values.body);
  const isPosting = useStore(form.store, ({ isSubmitting }) => isSubmitting);
  const room = MAX_COMMENT_LENGTH - characterCount(body.trim());

  return (
    <View className="border-t border-divider bg-page px-4 pb-2">
      <View className="flex-row items-center justify-between gap-3 py-0.5">
        <form.Field name="spoiler">
          {({ state, handleChange }) => (
            <SpoilerSelector title={title} value={state.value} onChange={handleChange} />
          )}
        </form.Field>
        {room >= 0 && room <= COUNTED_FROM && (
          <Text variant="meta" tone="quiet" className="shrink-0">{t`${room} left`}</Text>
        )}
      </View>
      <form.Field name="body">
        {({ state, handleChange }) => (
          <TextField
            hideLabel
            multiline
            label={t`Add a comment`}
            placeholder={t`Add a comment`}
            value={state.value}
            onChangeText={handleChange}
            readOnly={isPosting}
            error={tooLong(body.trim(), MAX_COMMENT_LENGTH) ?? failure}
            style={GROWING}
          >
            <View className="m-0.5 size-11 justify-center self-end">
              {isPosting ? (
                <ActivityIndicator aria-label={t`Posting`} color={colors.accent} />
              ) : (
                <IconButton
                  label={t`Post`}
                  icon={IconArrowUp}
                  variant="solid"
                  disabled={!commentBodySchema.safeParse(body).success}
                  onPress={() => form.state.isSubmitting || form.handleSubmit()}
                />
              )}
            </View>
          </TextField>
        )}
      </form.Field>
    </View>
  );
}
