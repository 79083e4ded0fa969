export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {control: 8, card: 12, sheet: 24, round: 999};

export const sizes = {
  button: 52,
  touchTarget: 48,
  captureButton: 76,
  icon: 24,
  header: 56,
};

export const floatingShadow = {boxShadow: '0 4px 14px #00000073'};
