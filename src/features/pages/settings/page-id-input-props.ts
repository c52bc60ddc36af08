/** The width fits an ID of ten digits. */
export const PAGE_ID_INPUT_PROPS = { inputMode: 'numeric', width: 124 } as const;
