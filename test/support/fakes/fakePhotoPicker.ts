/** Returns the result of picking the files named `fileNames`. */
export function buildPickResult(fileNames, takenAt = null) {
  return {
    status: 'picked',
    photos: fileNames.map((name) => ({ uri: `file:///${name}`, takenAt })),
  };
}

/** A picker that the user cancels. Give it a result with `pickPhotos.mockResolvedValue`. */
export function createFakePhotoPicker() {
  return {
    pickPhotos: jest.fn(async () => buildPickResult([])),
    getPendingPhotos: jest.fn(async () => []),
    openPermissionSettings: jest.fn(async () => undefined),
  };
}
