import { useEffect, useEffectEvent, useState } from 'react';

export type DraftText = {
  error: string | undefined;
  /** Spread onto a `TextField` or `CompactInput`. */
  inputProps: {
    value: string;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
  };
  /** Drops the typed text and its error, for when the stored value is set in another way. */
  discard: () => void;
};

/**
 * Holds the text of a field that commits on submit, blur or unmount.
 * `commitText` stores the value, or returns an error message, in which case the typed text stays in the field.
 */
export function useDraftText(storedText: string, commitText: (text: string) => string | undefined): DraftText {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);

  function commitDraft(): void {
    if (draft === null)
      return;
    const error = draft.text === storedText ? undefined : commitText(draft.text);
    setDraft(error === undefined ? null : { text: draft.text, error });
  }

  // A focused input receives no blur event when its screen closes.
  const commitOnUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => commitOnUnmount(), []);

  return {
    error: draft?.error,
    inputProps: {
      value: draft?.text ?? storedText,
      isInvalid: draft?.error !== undefined,
      onChangeText: text => setDraft({ text }),
      onBlur: commitDraft,
      onSubmitEditing: commitDraft,
    },
    discard: () => setDraft(null),
  };
}
