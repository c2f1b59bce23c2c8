import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { SectionHeading } from './SectionHeading';

interface SectionProps extends PropsWithChildren {
  label: string;
  detail?: string;
}

/** A labelled group of rows. */
export function Section({ label, detail, children }: SectionProps): ReactNode {
  return (
    <View>
      <SectionHeading label={label} detail={detail} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
