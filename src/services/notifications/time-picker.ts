/** The time picker is open for as long as it is mounted. Times are minutes from midnight. */
export interface TimePickerProps {
  title: string;
  initialMinutes: number;
  onConfirm: (minutes: number) => void;
  onCancel: () => void;
}
