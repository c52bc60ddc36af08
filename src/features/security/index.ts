/** Below the section list, while there is no PIN. */
export const PinSuggestion = (_props: { onPress: () => void }) => null;
