import type { CalendarDay } from '~/shared/lib';

/** The picker lets a future day be chosen, so that the form can say why it is refused. */
export interface DateInputProps {
  id: string;
  label: string;
  value: CalendarDay;
  hasError: boolean;
  onChange: (day: CalendarDay) => void;
}

export interface CalendarProps extends Pick<DateInputProps, 'label' | 'value' | 'onChange'> {
  onClose: () => void;
}
