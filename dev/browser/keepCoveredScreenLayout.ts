/**
 * A covered screen keeps its layout on a phone. The browser's stack removes it from the layout, and
 * its lists would then measure every row as 0 px and mount them all.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
