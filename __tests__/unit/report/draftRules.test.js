import {shouldPinFollowFix} from '../../../src/screens/report/draftRules';

const CAPTURED_AT = '2027-03-01T10:00:00.000Z';
const FIX = {lat: 48.85, lon: 2.35, accuracyMeters: 8};

function checkFix(pin, secondsAfterPhoto) {
  return shouldPinFollowFix(
    {pin, capturedAt: CAPTURED_AT},
    FIX,
    Date.parse(CAPTURED_AT) + secondsAfterPhoto * 1000,
  );
}

test('no fix places the pin before the first photo', () => {
  expect(
    shouldPinFollowFix({pin: null, capturedAt: null}, FIX, Date.now()),
  ).toBe(false);
});

test('the first fix places the pin, however late it is', () => {
  expect(checkFix(null, 90)).toBe(true);
});

test('a more accurate fix just after the photo refines the pin', () => {
  expect(checkFix({...FIX, accuracyMeters: 40}, 5)).toBe(true);
});

test('a less accurate fix does not move the pin', () => {
  expect(checkFix({...FIX, accuracyMeters: 4}, 5)).toBe(false);
});

test('a fix long after the photo does not move the pin', () => {
  expect(checkFix({...FIX, accuracyMeters: 40}, 60)).toBe(false);
});

test('no fix moves a pin that the user placed', () => {
  expect(checkFix({lat: 48.86, lon: 2.36}, 1)).toBe(false);
});
