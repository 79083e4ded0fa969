export function createFakeLocale() {
  let languages = ['en'];
  let isRightToLeft = false;
  return {
    getPreferredLanguages: () => languages,
    getCountryCode: () => 'FR',
    isRightToLeft: () => isRightToLeft,
    restartWithDirection(nextIsRightToLeft) {
      isRightToLeft = nextIsRightToLeft;
    },

    setPreferredLanguages(nextLanguages) {
      languages = nextLanguages;
    },
  };
}
