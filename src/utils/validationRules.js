import {
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@tidypin/domain';

// Each function returns the `rules` of a react-hook-form field.

export function getRequiredRules(t) {
  return {
    validate: value => value.trim() !== '' || t('common.validation.required'),
  };
}

export function getEmailRules(t) {
  return {
    validate: value =>
      /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value.trim()) ||
      t('errors.invalid-email'),
  };
}

export function getNewPasswordRules(t) {
  return {
    validate: value =>
      value.length >= MIN_PASSWORD_LENGTH ||
      t('common.validation.passwordLength', {min: MIN_PASSWORD_LENGTH}),
  };
}

export function getLengthRules(t, min, max) {
  return {
    validate(value) {
      const {length} = value.trim();
      return (
        (length >= min && length <= max) ||
        t('common.validation.length', {min, max})
      );
    },
  };
}

export function getDisplayNameRules(t) {
  return getLengthRules(t, MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH);
}
