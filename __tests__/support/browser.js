import {launchPreview} from '../../dev/browser/launchPreview';

/**
 * Registers the Jest hooks that serve the preview in Chromium. Each openPhone(options) is a
 * separate phone, and a console error in any of them fails the test.
 */
export function setUpBrowser() {
  const phones = [];
  let preview;

  beforeAll(async () => {
    preview = await launchPreview();
  });
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
  afterAll(() => preview?.close());

  return {
    async openPhone(options) {
      const phone = await preview.openPhone(options);
      phones.push(phone);
      return phone;
    },
  };
}
