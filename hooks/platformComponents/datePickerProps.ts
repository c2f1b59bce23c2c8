/** Mounting a DatePicker presents it. The caller unmounts it from either callback. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** Read and returned in the device's time zone. */
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
