// react-native-web takes `useWindowDimensions` from the visual viewport. In a wide window the app's window is the phone frame.
if (visualViewport) {
  Object.defineProperties(visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
    scale: { value: 1 }
  });
}
