@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Inter-Black;
  src: url('../src/assets/fonts/Inter-Black.ttf');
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
  overflow: hidden;
  overscroll-behavior: none;
  background: #0f172a;
}

#root {
  display: flex;
}

* {
  scrollbar-color: #64748b80 transparent;
  scrollbar-width: thin;
}

select,
input {
  text-overflow: ellipsis;
}
