export type DateTimePickerMode = 'date' | 'time' | 'datetime';

/**
 * A modal picker that opens when it is mounted. The parent unmounts it in `onConfirm` and in
 * `onDismiss`. All times are epoch milliseconds.
 */
export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`, and `time` keeps its date. */
  mode: DateTimePickerMode;
  title: string;
  value: number;
  /** The IANA time zone that the picker shows. Defaults to the device's. */
  timeZone?: string;
  /** Android applies the bounds to the date only, so the form must still validate the result. */
  min?: number;
  max?: number;
  onConfirm: (value: number) => void;
  onDismiss: () => void;
}
