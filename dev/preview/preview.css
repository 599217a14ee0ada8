@font-face {
  font-family: 'Assistant-Regular';
  src: url('../../assets/fonts/Assistant-Regular.ttf');
}

@font-face {
  font-family: 'Assistant-SemiBold';
  src: url('../../assets/fonts/Assistant-SemiBold.ttf');
}

@font-face {
  font-family: 'Assistant-Bold';
  src: url('../../assets/fonts/Assistant-Bold.ttf');
}

@font-face {
  font-family: 'FrankRuhlLibre-Medium';
  src: url('../../assets/fonts/FrankRuhlLibre-Medium.ttf');
}

@font-face {
  font-family: 'FrankRuhlLibre-Bold';
  src: url('../../assets/fonts/FrankRuhlLibre-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}

.phone-frame #root {
  align-items: center;
  justify-content: center;
  background: #c8dad3;
}

.phone-frame iframe {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 12px 48px rgb(10 79 74 / 30%);
}
