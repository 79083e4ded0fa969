import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Dimensions} from 'react-native';
import {CalendarMonth} from '../../../src/components/CalendarMonth';
import {createI18n} from '../../../src/i18n/createI18n';

function renderMonth(props) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <CalendarMonth month={new Date(2027, 0, 1)} dateRange={{}} {...props} />
    </I18nextProvider>,
  );
}

test.each([
  [320, 320],
  [360, 7 * 48],
])('on a %d-point screen, the grid is at least %d wide', (width, minWidth) => {
  Dimensions.set({window: {width, height: 568, scale: 2, fontScale: 1}});

  renderMonth();

  expect(screen.root).toHaveStyle({minWidth});
});

test('selects every day of the range, including both ends', () => {
  renderMonth({dateRange: {startDate: '2027-01-09', endDate: '2027-01-11'}});

  expect(
    screen
      .getAllByRole('button', {selected: true})
      .map(day => day.props.accessibilityLabel),
  ).toEqual(['9 January 2027', '10 January 2027', '11 January 2027']);
});
