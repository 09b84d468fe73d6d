import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useActions, useBlocker } from './useBlocker';

/** The result of `readWakeRecord`, or null while it is first read. */
export function useWakeRecord() {
  const { readWakeRecord } = useActions();
  const enforcement = useBlocker((state) => state.enforcement.state);
  const [record, setRecord] = useState(null);
  // Each visit and each new plan passes through 'pending', and both can change the record.
  useFocusEffect(
    useCallback(() => {
      if (enforcement !== 'pending') readWakeRecord().then(setRecord);
    }, [enforcement, readWakeRecord]),
  );
  return record;
}
