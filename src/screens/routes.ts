export type RootRoutes = {
  Splash: undefined;
  Setup: undefined;
  Kiosk: undefined;
  /** The PIN prompt and Settings. */
  Overlay: undefined;
};
