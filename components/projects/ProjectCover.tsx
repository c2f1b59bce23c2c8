import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { SceneCover } from '@/components/themes/SceneCover';
import { useTheme } from '@/hooks/theme/useTheme';
import type { ProjectOverview } from '@/models/project';
import type { PhotoVariant } from '@/services/photos/photoStorage';

import { BlueprintGrid } from './BlueprintGrid';
import { CoverMonogram } from './CoverMonogram';

/** For a cover that spans the content width. */
export const WIDE_COVER_ASPECT_RATIO = 1.9;

interface ProjectCoverProps {
  project: Pick<ProjectOverview, 'name' | 'displayedCoverPhotoId'>;
  /** Defaults to the thumbnail. */
  variant?: PhotoVariant;
  /** Must give the frame a size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the project's cover photo, or its initial when this device has none. */
export function ProjectCover({ project, variant, style }: ProjectCoverProps): ReactNode {
  const { isAnimated } = useTheme();
  const artwork = (
    <>
      {isAnimated ? <SceneCover style={StyleSheet.absoluteFill} /> : <BlueprintGrid />}
      <CoverMonogram name={project.name} />
    </>
  );
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {project.displayedCoverPhotoId ? (
        <PhotoImage
          photoId={project.displayedCoverPhotoId}
          variant={variant}
          placeholder={artwork}
          style={[styles.frame, StyleSheet.absoluteFill]}
        />
      ) : (
        artwork
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
