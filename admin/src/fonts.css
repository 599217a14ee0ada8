@font-face {
  font-family: Assistant;
  font-weight: 400;
  src: url('../../assets/fonts/Assistant-Regular.ttf');
}
@font-face {
  font-family: Assistant;
  font-weight: 500 600;
  src: url('../../assets/fonts/Assistant-SemiBold.ttf');
}
@font-face {
  font-family: Assistant;
  font-weight: 700;
  src: url('../../assets/fonts/Assistant-Bold.ttf');
}
@font-face {
  font-family: 'Frank Ruhl Libre';
  font-weight: 700;
  src: url('../../assets/fonts/FrankRuhlLibre-Bold.ttf');
}
