/** The dev server responds to this path with the URL of the Drive stand-in. */
export const STAND_IN_URL_PATH = '/drive-stand-in-url';
