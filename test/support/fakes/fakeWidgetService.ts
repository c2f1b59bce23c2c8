/** Records each published snapshot in `snapshots`, oldest first. */
export function createFakeWidgetService() {
  const snapshots = [];
  return {
    snapshots,
    urlScheme: 'benchlight',
    publishSnapshot: async (snapshot) => void snapshots.push(snapshot),
  };
}
