import { createContext, use } from 'react';

import type { DateStyle, Formatter } from '@/models/formatter';
import type { LocalDate } from '@/models/localDate';

export interface AppFormatter extends Formatter {
  /** Returns "Today" or "Yesterday" where they apply, otherwise the date in `style`. */
  formatRelativeDate: (localDate: LocalDate, style: DateStyle) => string;
}

export const FormatterContext = createContext<AppFormatter | null>(null);

/** The value changes with the device's locale, and at midnight. */
export function useFormatter(): AppFormatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider');
  return formatter;
}
