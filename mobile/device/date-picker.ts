/**
 * Mount the picker to ask for a date, and unmount it after either callback. Android shows a dialog; iOS draws a
 * calendar in place, so mount it under its field. Every date is `YYYY-MM-DD`.
 */
export interface DatePickerProps {
  /** With `null` the picker opens at today. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}
