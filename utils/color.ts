import { colord } from 'colord';

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns the opaque color that results from drawing `foreground` over the opaque `background`. */
export function compositeColors(foreground: string, background: string): string {
  const top = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}
