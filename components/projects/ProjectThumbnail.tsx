import type { ReactNode } from 'react';

import { Thumbnail } from '@/components/photos/Thumbnail';
import type { ProjectOverview } from '@/models/project';
import { getInitial } from '@/utils/text';

interface ProjectThumbnailProps {
  project: ProjectOverview;
  size: number;
  borderRadius?: number;
}

/** The project's cover, or its initial. */
export function ProjectThumbnail({ project, ...frameProps }: ProjectThumbnailProps): ReactNode {
  return (
    <Thumbnail
      photoId={project.displayedCoverPhotoId}
      monogram={getInitial(project.name)}
      {...frameProps}
    />
  );
}
