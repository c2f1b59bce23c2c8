import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import type { DatePickerProps } from '@/hooks/platformComponents/datePickerProps';

interface DatePickerSheetProps extends DatePickerProps {
  renderPicker: (selectedDate: Date, onChange: (date: Date) => void) => ReactNode;
}

/** Hosts an inline picker, which sets its own margins, and holds its selection until Done. */
export function DatePickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  renderPicker,
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet isOpen onClose={onCancel}>
      <SheetHeader title={title} />
      <SheetBody style={styles.body}>{renderPicker(selectedDate, setSelectedDate)}</SheetBody>
      <SheetFooter>
        <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: 0 } });
