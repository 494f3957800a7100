@font-face {
  font-family: Nunito-Regular;
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}
@font-face {
  font-family: Nunito-BlackItalic;
  src: url('../../src/assets/fonts/Nunito-BlackItalic.ttf');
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
body {
  overflow: hidden;
  background: #000;
  color: #fff;
  color-scheme: dark;
  font-family: Nunito-Regular, sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
#root:empty::after {
  content: 'Loading the preview…';
  margin: auto;
  color: #9b9b9b;
}
.page-message {
  max-width: 320px;
  margin: auto;
  text-align: center;
}
