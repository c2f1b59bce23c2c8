import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
  isOutlined?: boolean;
}

export function ColorDot({ color, size = 8, isOutlined = false }: ColorDotProps): ReactNode {
  const paint = isOutlined ? { borderWidth: 1.5, borderColor: color } : { backgroundColor: color };
  return <View style={{ width: size, height: size, borderRadius: size / 2, ...paint }} />;
}
