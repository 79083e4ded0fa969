export const MARK_VIEW_BOX_SIZE = 100;

/** The Tidypin mark as SVG path data. Fill it with the even-odd rule, which cuts out the bin. */
export const MARK_PATH = [
  // Pin
  'M50 2A38 38 0 0 1 88 40C88 63 67 83 50 98C33 83 12 63 12 40A38 38 0 0 1 50 2Z',
  // Lid
  'M46 18H54Q56.5 18 56.5 20.5V24H66A3 3 0 0 1 66 30H34A3 3 0 0 1 34 24H43.5V20.5Q43.5 18 46 18Z',
  // Bin
  'M33 33.5H67L63.5 60Q63 63.5 59.5 63.5H40.5Q37 63.5 36.5 60Z',
  // Tick
  'M41 49A2 2 0 0 1 44 46.2L48 50.2L56.4 41.2A2 2 0 0 1 59.4 44L49.5 54.5Q48 56 46.5 54.5Z',
].join('');
