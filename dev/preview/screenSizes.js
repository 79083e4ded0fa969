export const SCREEN_SIZES = {
  standard: {width: 390, height: 844},
  small: {width: 320, height: 568},
};
