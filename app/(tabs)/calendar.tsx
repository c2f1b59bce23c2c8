import type { ReactNode } from 'react';

import { CalendarEmptyState } from '@/components/calendar/CalendarEmptyState';
import { YearCalendar } from '@/components/calendar/YearCalendar';
import { QueryContent } from '@/components/ui/QueryContent';
import { useProjects } from '@/hooks/journalQueries';

export default function CalendarRoute(): ReactNode {
  return (
    <QueryContent query={useProjects()}>
      {(projects) =>
        projects.length > 0 ? <YearCalendar projects={projects} /> : <CalendarEmptyState />
      }
    </QueryContent>
  );
}
