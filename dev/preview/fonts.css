@font-face {
  font-family: 'Barlow-Regular';
  src: url('../../src/assets/fonts/Barlow-Regular.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../src/assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: 'Barlow-Bold';
  src: url('../../src/assets/fonts/Barlow-Bold.ttf');
}

@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  src: url('../../src/assets/fonts/BarlowSemiCondensed-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
