// A browser has live regions instead, and does not tell whether a screen reader is on.

export function announce() {}

export const useIsScreenReaderOn = () => false;
