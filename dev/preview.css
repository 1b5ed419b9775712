@font-face {
  font-family: Cairo-Regular;
  src: url('../src/assets/fonts/Cairo-Regular.ttf');
}
@font-face {
  font-family: Cairo-SemiBold;
  src: url('../src/assets/fonts/Cairo-SemiBold.ttf');
}
@font-face {
  font-family: Cairo-Bold;
  src: url('../src/assets/fonts/Cairo-Bold.ttf');
}
@font-face {
  font-family: NotoSansEthiopic-Regular;
  src: url('../src/assets/fonts/NotoSansEthiopic-Regular.ttf');
}
@font-face {
  font-family: NotoSansEthiopic-SemiBold;
  src: url('../src/assets/fonts/NotoSansEthiopic-SemiBold.ttf');
}
@font-face {
  font-family: NotoSansEthiopic-Bold;
  src: url('../src/assets/fonts/NotoSansEthiopic-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #dde6e5;
}

/* The transform makes the phone-sized body contain the modals, which have fixed positions. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateX(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* React Native positions every view, and shrinks none. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* A phone draws no focus ring; the border of the input's box shows the focus. */
input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.map,
.map-pins {
  position: absolute;
  inset: 0;
}
.map {
  overflow: hidden;
  background: #e8eeec;
}
.map-pins > * {
  position: absolute;
  transform: translate(-50%, 50%);
}
