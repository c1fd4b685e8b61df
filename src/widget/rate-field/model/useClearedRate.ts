import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';

/** Clears the own rate when one of `fields` changes, and tells whether that is why it is empty. */
export function useClearedRate(fields: readonly string[]): boolean {
  const { subscribe, getValues, setValue } = useFormContext<Record<string, string>>();
  const [wasCleared, setWasCleared] = useState(false);

  useEffect(() => {
    const readSubject = (): string => getValues([...fields]).join();
    let subject = readSubject();
    return subscribe({
      formState: { values: true },
      callback: () => {
        const previous = subject;
        subject = readSubject();
        if (getValues('ownRate') === '') return;
        setWasCleared(subject !== previous);
        if (subject !== previous) setValue('ownRate', '', { shouldValidate: true });
      },
    });
  }, [fields, getValues, setValue, subscribe]);

  return wasCleared;
}
