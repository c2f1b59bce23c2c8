declare const CanvasKitInit: () => Promise<unknown>;

/** Uses a script element, because importing Skia's own web loader breaks the phone bundles. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = reject;
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
