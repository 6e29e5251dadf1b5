/** The moment format of each mode's value. Both are in the device's time zone. */
export const VALUE_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

export interface DateTimeInputProps {
  mode: keyof typeof VALUE_FORMATS;
  label: string;
  /** In the mode's format, or empty. */
  value: string;
  isInvalid?: boolean;
  /** Adds a Clear button to a phone's picker. A browser's picker always has one. */
  isClearable?: boolean;
  onChange(value: string): void;
}
