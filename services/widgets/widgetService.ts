import type { WidgetSnapshot } from '@/models/widgetSnapshot';

export interface WidgetService {
  /** The scheme of this build's deep links, which differs in the development variant. */
  urlScheme: string;
  /** Replaces the persisted snapshot and its files, and redraws every widget. */
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
