import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_PROJECT_DESCRIPTION_LENGTH, MAX_PROJECT_NAME_LENGTH } from './limits';
import { type LocalDate, localDateSchema } from './localDate';
import { idSchema, type Project } from './records';
import { createLineSchema, createMultilineSchema } from './textSchemas';

export const projectInputSchema = z.object({
  name: createLineSchema(MAX_PROJECT_NAME_LENGTH, 'projectNameRequired', 'projectNameTooLong'),
  description: createMultilineSchema(MAX_PROJECT_DESCRIPTION_LENGTH, 'projectDescriptionTooLong'),
  startDate: localDateSchema,
  coverPhotoId: idSchema.nullable(),
});

export type ProjectInput = z.infer<typeof projectInputSchema>;

export interface ProjectOverview extends Project {
  entryCount: number;
  photoCount: number;
  activeDayCount: number;
  firstEntryDate: LocalDate | null;
  lastEntryDate: LocalDate | null;
  /** The chosen cover while that photo exists, otherwise the latest photo. */
  displayedCoverPhotoId: string | null;
}

/** A date on which a project has entries. */
export interface ActivityDay {
  localDate: LocalDate;
  entryCount: number;
  /** The color of one story tagged on that date, or null when there is none. */
  storyColor: string | null;
}

/** Returns the editor's values for `project`. A cover whose photo was deleted counts as unset. */
export function toProjectInput(project: ProjectOverview): ProjectInput {
  const { name, description, startDate, coverPhotoId, displayedCoverPhotoId } = project;
  return {
    name,
    description: description ?? '',
    startDate,
    coverPhotoId: coverPhotoId === displayedCoverPhotoId ? coverPhotoId : null,
  };
}

/** Returns the fields of `input` that differ from `initialInput`. */
export function getProjectChanges(
  initialInput: ProjectInput,
  input: ProjectInput,
): Partial<ProjectInput> {
  return pickBy(input, (value, fieldName) => value !== initialInput[fieldName]);
}
