html {
  height: 100%;
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e4e8eb, #070d10);
}

body {
  width: 100%;
  height: 100%;
  margin: 0;
  background: light-dark(#ffffff, #111b21);
  /* Modals are fixed-position children of the body; containment keeps them inside the frame. */
  contain: strict;
}

#root {
  display: flex;
  height: 100%;
  background: inherit;
}

@media (min-width: 600px) {
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 20px;
    box-shadow:
      0 0 0 1px light-dark(#94a3b859, #ffffff1f),
      0 16px 48px #0000001f;
  }
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

.notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: grid;
  gap: 8px;
}

.notification-tray button {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 1px solid light-dark(#94a3b859, #ffffff1f);
  border-radius: 18px;
  box-shadow: 0 8px 24px #00000029;
  background: light-dark(#ffffff, #2a3942);
  color: light-dark(#111b21, #e9edef);
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: start;
  cursor: pointer;
}

.notification-tray button > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.composer {
  display: contents;
}

/* A phone's multiline TextInput grows with its text. */
.composer textarea {
  field-sizing: content;
}

.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f0f2f5, #2a3942);
  color: light-dark(#111b21, #e9edef);
  font:
    17px system-ui,
    sans-serif;
}

.embedded-content {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}
