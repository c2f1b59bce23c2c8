/** iOS runs its widgets in an extension, so only Android has entry points to register. */
export function registerWidgetEntryPoints(): void {}
