/**
 * Mount the picker to ask for a date, and unmount it after `onChange` or `onDismiss`. Android shows a dialog; iOS
 * draws a calendar in place, so mount it under its field. Every date is `YYYY-MM-DD`.
 */
export interface DatePickerProps {
  /** With `null` the picker opens at today. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  /** Reports each selection in a calendar that is drawn in place, before it is confirmed. */
  onSelect?: (date: string) => void;
  onChange: (date: string) => void;
  onDismiss: () => void;
}
