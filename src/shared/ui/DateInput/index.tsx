import type { ReactElement } from 'react';

import { useFormat } from '~/shared/format';

import { Picker } from '../Picker';
import { SystemCalendar } from './SystemCalendar';
import type { DateInputProps } from './types';

export function DateInput({ id, label, value, hasError, onChange }: DateInputProps): ReactElement {
  const format = useFormat();
  return (
    <Picker id={id} label={label} text={format.day(value)} hasError={hasError}>
      {(close) => (
        <SystemCalendar label={label} value={value} onChange={onChange} onClose={close} />
      )}
    </Picker>
  );
}
