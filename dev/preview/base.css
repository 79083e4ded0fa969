@font-face {
  font-family: PlusJakartaSans-Regular;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: dark;
  color: #f3efe0;
  font:
    14px/20px PlusJakartaSans-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
