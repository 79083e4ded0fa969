import {format} from 'node:util';

// @react-navigation/stack 7 and its drawer still use this API.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const errors = [];

// Throwing from console.error would be caught by the code under test, so the hook below throws.
['error', 'warn'].forEach(level => {
  console[level] = (...values) => {
    const message = format(...values);
    if (!LIBRARY_WARNING.test(message)) {
      errors.push(new Error(`console.${level}: ${message}`));
    }
  };
});

afterEach(() => {
  const [firstError] = errors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
