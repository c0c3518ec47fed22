html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone draws no scroll bars, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * Roboto is in the system font stacks of both react-native-web and Paper. These
 * rules map it to Inter and to Japanese glyph forms where those are installed.
 */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter-Medium');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter-Bold');
}

@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('NotoSansCJKjp-Regular');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('NotoSansCJKjp-Regular');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('NotoSansCJKjp-Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('NotoSansCJKjp-Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

.date-picker {
  border: 0;
  border-radius: 12px;
  color-scheme: light dark;
  font:
    16px Roboto,
    sans-serif;
}

.date-picker label {
  display: grid;
  gap: 8px;
  margin-bottom: 16px;
}

.date-picker :is(input, button) {
  font: inherit;
  min-height: 44px;
  min-width: 110px;
}

.workbench {
  align-items: center;
  background: #e5e7eb;
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
}

.workbench iframe {
  border: 0;
  border-radius: 36px;
  height: min(844px, 100% - 32px);
  outline: 1px solid #c3c9d4;
  width: 390px;
}

.workbench aside {
  display: flex;
  max-height: calc(100% - 32px);
  width: 310px;
}
