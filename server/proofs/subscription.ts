/** A Pro subscription that its store has confirmed as active. */
export interface Subscription {
  /** Stable across renewals. */
  id: string;
  /** A free purchase by a tester or by App Review. */
  isTest: boolean;
}
