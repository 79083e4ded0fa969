import {render} from '@testing-library/react-native';
import {Pressable, Text, TextInput} from 'react-native';
import {Icon} from '../../../src/components/Icon';
import {expectAccessibleControls} from '../../support/expectAccessibleControls';

test.each([
  [
    'a pressable without a role',
    <Pressable>
      <Text>Send</Text>
    </Pressable>,
  ],
  [
    'a button with only an icon',
    <Pressable role="button">
      <Icon name="send" />
    </Pressable>,
  ],
  ['an input without a label', <TextInput placeholder="Message" />],
])('rejects %s', (description, control) => {
  render(control);

  expect(expectAccessibleControls).toThrow('renderedBy');
});

test('accepts a button that is named by its text', () => {
  render(
    <Pressable role="button">
      <Text>Send</Text>
    </Pressable>,
  );

  expectAccessibleControls();
});
