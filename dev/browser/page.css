html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The window's background. axe falls back to it for a sheet that extends below the screen. */
@media (prefers-color-scheme: dark) {
  html {
    background: #181c1f;
  }
}

#announcements {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* As on a phone, text in a row shrinks only if its style says so. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* As on a phone, a placeholder takes its direction from its own first letter. */
input:placeholder-shown,
::placeholder {
  unicode-bidi: plaintext;
}

@font-face {
  font-family: OpenSans-Regular;
  src: url('../../frontend/assets/generated/fonts/OpenSans-Regular.ttf');
}

@font-face {
  font-family: OpenSans-SemiBold;
  src: url('../../frontend/assets/generated/fonts/OpenSans-SemiBold.ttf');
}

@font-face {
  font-family: OpenSans-Bold;
  src: url('../../frontend/assets/generated/fonts/OpenSans-Bold.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../../frontend/assets/generated/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../../frontend/assets/generated/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('../../frontend/assets/generated/fonts/IBMPlexSansArabic-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* A covered screen keeps its layout, as on a phone. With react-native-screens' `display: none`, a
   virtualised list measures its rows as empty and mounts all of them. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
