import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';

import { SheetBody } from './SheetBody';
import { SheetList } from './SheetList';

const MAX_UNVIRTUALIZED_ROW_COUNT = 15;

/** A sheet body of any number of rows. A few set the sheet's height, and many are virtualized. */
export function SheetRowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  if (rows.length <= MAX_UNVIRTUALIZED_ROW_COUNT) {
    return (
      <SheetBody>
        <RowGroup>{rows}</RowGroup>
      </SheetBody>
    );
  }
  return (
    <SheetList
      data={rows}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {item}
        </CardSegment>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
