import type { ReactNode } from 'react';

import { Thumbnail } from '@/components/photos/Thumbnail';
import type { DeletedItem } from '@/models/recentlyDeleted';
import { getInitial } from '@/utils/text';

export function DeletedItemThumbnail({ item }: { item: DeletedItem }): ReactNode {
  const monogram = item.type === 'project' ? getInitial(item.name) : undefined;
  return <Thumbnail photoId={item.thumbnailPhotoId} monogram={monogram} size={68} />;
}
