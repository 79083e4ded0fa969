import {SCREEN_SIZES} from '../../dev/preview/screenSizes';
import {setUpBrowser} from '../support/browser';
import {resetEmulators} from '../support/emulators';
import {createOrganisationMember} from '../support/organisations';
import {waitUntil} from '../support/waitUntil';

const {openPhone} = setUpBrowser();

/** Unlike Playwright's isVisible, this is false for an element that is scrolled out of view. */
function isInView(locator) {
  return locator.evaluate(element => {
    const {left, bottom} = element.getBoundingClientRect();
    return (
      element.ownerDocument.elementFromPoint(left + 1, bottom - 1) === element
    );
  });
}

async function expectErrorInView(phone, textKey) {
  const errorText = await phone.findByText(textKey);
  await expect(waitUntil(() => isInView(errorText))).resolves.toBe(true);
}

beforeEach(resetEmulators);

test('sign-up scrolls down to the unticked consent box on a small screen', async () => {
  const phone = await openPhone({screenSize: SCREEN_SIZES.small});
  await phone.press('button', 'Create an account');
  await phone.fill('E-mail', 'noor@example.org');
  await phone.fill('Password', 'correct-horse-7');
  await phone.fill('Display name', 'Noor B.');

  await phone.press('button', 'Sign up');

  await expectErrorInView(phone, 'auth.consentRequired');
});

test('the bin form scrolls up to a missing pin', async () => {
  const phone = await openPhone({
    screenSize: SCREEN_SIZES.small,
    device: {gpsState: 'disabled'},
  });
  await phone.signIn(await createOrganisationMember());
  await phone.navigate('BinForm');
  await phone.press('checkbox', 'Glass');
  await phone.scroll(2000);

  await phone.press('button', 'Save');

  await expectErrorInView(phone, 'organisation.form.positionRequired');
});
