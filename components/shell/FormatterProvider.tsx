import { useCalendars, useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppFormatter, FormatterContext } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { createFormatter } from '@/models/formatter';
import { addLocalDays } from '@/models/localDate';

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const today = useToday();

  const appFormatter = useMemo((): AppFormatter => {
    const formatter = createFormatter({
      locale: languageTag,
      uses24HourClock: uses24hourClock,
      today,
    });
    const yesterday = addLocalDays(today, -1);
    return {
      ...formatter,
      formatRelativeDate: (localDate, style) => {
        if (localDate === today) return t('common.today');
        if (localDate === yesterday) return t('common.yesterday');
        return formatter.formatDate(localDate, style);
      },
    };
  }, [languageTag, uses24hourClock, today, t]);

  return <FormatterContext value={appFormatter}>{children}</FormatterContext>;
}
