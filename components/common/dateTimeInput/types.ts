export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, depending on `mode`. */
  value: string;
  onChange: (value: string) => void;
  /** Shows a square icon button instead of the value. */
  isIconOnly?: boolean;
}
