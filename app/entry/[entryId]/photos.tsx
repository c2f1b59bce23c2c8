import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoViewerScreen } from '@/components/photoViewer/PhotoViewerScreen';

export default function PhotoViewerRoute(): ReactNode {
  const { entryId, photoId } = useLocalSearchParams<{ entryId: string; photoId?: string }>();
  return <PhotoViewerScreen entryId={entryId} initialPhotoId={photoId} />;
}
