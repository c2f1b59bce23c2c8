export interface TaskControl {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  reportProgress: (progress: number) => void;
}

export function assertNotCancelled({ signal }: TaskControl): void {
  if (signal.aborted) throw new Error('The task was cancelled');
}

/** Returns the control of a step that covers the progress from `start` to `end` of its task. */
export function createStepControl(control: TaskControl, start: number, end: number): TaskControl {
  return {
    signal: control.signal,
    reportProgress: (progress) => control.reportProgress(start + progress * (end - start)),
  };
}

/** Processes one item at a time, which bounds memory and lets a cancellation take effect. */
export async function processItems<Item>(
  items: readonly Item[],
  control: TaskControl,
  processItem: (item: Item, itemControl: TaskControl) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    assertNotCancelled(control);
    const itemControl = createStepControl(
      control,
      index / items.length,
      (index + 1) / items.length,
    );
    await processItem(item, itemControl);
    itemControl.reportProgress(1);
  }
}
