import { Paths } from 'expo-file-system';

import { createPhotoDirectory } from '@/platform/photos/createPhotoDirectory';
import { createPhotoStorage } from '@/services/photos/photoStorage';

jest.mock('expo-file-system', () => {
  class ExistingPath {
    exists = true;

    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { Directory: ExistingPath, File: ExistingPath, Paths: { document: { uri: '' } } };
});

function findPhotoAfterLaunch(documentUri) {
  Paths.document.uri = documentUri;
  return createPhotoStorage(createPhotoDirectory('photos')).findPhotoUri('photo-id', 'full');
}

test('finds a photo after an update moves the app’s container', () => {
  findPhotoAfterLaunch('file:///old/Documents');

  expect(findPhotoAfterLaunch('file:///new/Documents')).toBe(
    'file:///new/Documents/photos/photo-id.jpg',
  );
});
