import { screen } from 'expo-router/testing-library';

import { createTestServices } from '@/test/support/createTestServices';
import { renderEditor } from '@/test/support/editorActions';
import { buildPickResult } from '@/test/support/fakes/fakePhotoPicker';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { pressButton } from '@/test/support/screenActions';
import { getEntryEditorPath } from '@/utils/routes';

async function openEntryWithPhotos(photoCount) {
  const services = createTestServices();
  const project = await insertProject(services.database);
  const entry = await insertEntry(services.database, { projectId: project.id, photoCount });
  await renderEditor(services, getEntryEditorPath(entry.id));
  return services;
}

test('check 3: with 10 photos, the picker is disabled and the limit message shows', async () => {
  const { photoPicker } = await openEntryWithPhotos(10);

  await pressButton('Choose from library');

  expect(photoPicker.pickPhotos).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  expect(screen.getByText('Up to 10 photos per entry')).toBeOnTheScreen();
});

test('check 3: an 11th selection is rejected with the limit message', async () => {
  const { photoPicker } = await openEntryWithPhotos(9);
  photoPicker.pickPhotos.mockResolvedValue(buildPickResult(['tenth.jpg', 'eleventh.jpg']));

  await pressButton('Choose from library');

  expect(screen.getByText('10 / 10')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Up to 10 photos per entry' })).toBeOnTheScreen();
});

test('check 3: removing a photo enables the picker', async () => {
  await openEntryWithPhotos(10);

  await pressButton('Remove photo 4');

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});
