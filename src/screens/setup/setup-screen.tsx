/** Setting `runtime.configured` replaces this screen with the kiosk. */
export function SetupScreen() {
  return null;
}
