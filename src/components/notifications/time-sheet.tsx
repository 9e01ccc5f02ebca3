import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import type { TimePickerProps } from '@/services/notifications/time-picker';

interface TimeSheetProps extends TimePickerProps {
  renderInput: (minutes: number, onChange: (minutes: number) => void) => ReactNode;
}

/** A sheet around a time input that has no dialog of its own. */
export function TimeSheet(props: TimeSheetProps): ReactElement {
  const { title, initialMinutes, onConfirm, onCancel, renderInput } = props;
  const { t } = useFormatter();
  const [minutes, setMinutes] = useState(initialMinutes);
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      {renderInput(minutes, setMinutes)}
      <Button
        label={t('notifications.settings.saveTime')}
        onPress={() => onConfirm(minutes)}
        testID="confirm-time"
      />
    </Sheet>
  );
}
