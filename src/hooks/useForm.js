import { useRef, useState } from 'react';

/** What is typed into a sheet. A refused save keeps it, and gives the field at fault its `error`. */
export function useForm(initial, save, onSaved) {
  const [values, setValues] = useState(initial);
  const [refusal, setRefusal] = useState(null);
  // Stays set after a save, since the keyboard can still submit while the sheet slides out.
  const submitted = useRef(false);

  function change(changes) {
    setValues((old) => ({ ...old, ...changes }));
    setRefusal(null);
  }

  async function submit() {
    if (submitted.current) return;
    submitted.current = true;
    // So that the same refusal arrives anew, and is brought into view again.
    setRefusal(null);
    const result = await save(values);
    submitted.current = result.ok;
    if (result.ok) onSaved(values);
    else setRefusal(result);
  }

  const field = (name) => ({
    value: values[name],
    error: refusal?.field === name ? refusal.message : undefined,
    onChange: (value) => change({ [name]: value }),
  });

  return { values, change, submit, field };
}
