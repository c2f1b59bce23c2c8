import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '@/test/support/renderApp';

const LISTENER_ID = -1;

/** Jest computes no layout, and a scene creates its canvas only once it has a size. */
export async function layOutScenes() {
  for (const scene of screen.queryAllByTestId(/^scene-/, { includeHiddenElements: true })) {
    fireEvent(scene, 'layout', { nativeEvent: { layout: { width: 390, height: 840 } } });
  }
  await advanceTime();
}

/** Returns the Skia canvases in stack order, from the deepest screen to the focused one. */
export function getCanvases() {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && 'colorSpace' in node.props,
  );
}

function getUniformsValue(canvas) {
  return canvas.findByType('skShader').props.uniforms;
}

export function getUniforms(canvas) {
  return getUniformsValue(canvas).get();
}

/** Returns how many frames each canvas draws in the next second. Skia draws on each update. */
export async function countFramesPerSecond() {
  const listeners = getCanvases().map((canvas) => {
    const listener = jest.fn();
    getUniformsValue(canvas).addListener(LISTENER_ID, listener);
    return listener;
  });
  await advanceTime(1000);
  return listeners.map((listener) => listener.mock.calls.length);
}

export function getBackgroundLayers() {
  return screen.queryAllByTestId(/^background-/);
}

export function getBackgroundPaletteIds() {
  return getBackgroundLayers().map((layer) => layer.props.testID.replace('background-', ''));
}
