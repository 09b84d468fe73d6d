import { useCallback, useState } from 'react';

/** Opens a sheet for an item. The item outlasts `close` so that the sheet can slide out, and `key` resets its form. */
export function useSheet() {
  const [sheet, setSheet] = useState({ key: 0, item: null, visible: false });
  const open = useCallback((item) => setSheet(({ key }) => ({ key: key + 1, item, visible: true })), []);
  const close = useCallback(() => setSheet((old) => ({ ...old, visible: false })), []);
  return { ...sheet, open, close };
}
