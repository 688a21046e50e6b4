@font-face {
  font-family: 'Inter-Bold';
  src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../mobile/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../mobile/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../../mobile/assets/fonts/SpaceGrotesk-Bold.ttf');
}
