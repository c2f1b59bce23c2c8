export const LAMP_NAME = 'Walnut Desk Lamp';
/** The project of the large scenario. Its name has the maximum length. */
export const DINGHY_NAME = 'Clinker-Built Sailing Dinghy in Larch on Oak with a Lug Sail';
export const LONGEST_OBSTACLE_TITLE =
  'The garboard plank splits at the hood end whenever it comes out of the steam box';
