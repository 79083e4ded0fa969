import {format} from 'node:util';

const errors = [];

// Throwing from console.error would be caught by the code under test, so the hook below throws.
['error', 'warn'].forEach(level => {
  console[level] = (...values) => {
    errors.push(new Error(`console.${level}: ${format(...values)}`));
  };
});

afterEach(() => {
  const [firstError] = errors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
