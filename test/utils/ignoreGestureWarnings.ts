/** Without native views, Jest makes react-native-sortables and ReanimatedSwipeable log these for each list and row. */
const IGNORED_PATTERN =
  /animatedRef is not initialized in useScrollOffset|Some of the callbacks in the gesture are worklets/;

/** Drops those two messages from the console of the calling test file. Every other message is printed. */
export function ignoreGestureWarnings(): void {
  for (const level of ['warn', 'error'] as const) {
    const print = console[level];
    jest.spyOn(console, level).mockImplementation((...args) => {
      if (!IGNORED_PATTERN.test(String(args[0]))) print(...args);
    });
  }
}
