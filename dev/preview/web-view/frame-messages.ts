/** The iframe's name is this prefix and the JSON text of `FrameScripts`. A document can read its name synchronously. */
export const FRAME_NAME_PREFIX = 'web-view:';

export const BRIDGE_SCRIPT_PATH = '/preview/frame-bridge.js';

/** A missing `afterLoad` equals `beforeContent`, because the length of the name delays the iframe's request. */
export type FrameScripts = { beforeContent: string; afterLoad?: string };

export type ForwardedPointer = {
  eventType: string;
  x: number;
  y: number;
  pointerId: number;
  pointerType: string;
  isPrimary: boolean;
  button: number;
  buttons: number;
};

export type FrameEvent
  = | { type: 'started'; statusCode: number }
    | { type: 'loaded' }
    | { type: 'urlChanged' }
    | { type: 'message'; data: string }
    | { type: 'navigationRequested'; targetUrl: string; isUserInitiated: boolean }
    | { type: 'windowRequested'; targetUrl: string }
    | { type: 'pointer'; pointer: ForwardedPointer };

/** From the bridge in the iframe to the web view. */
export type FrameMessage = FrameEvent & { url: string; title: string };

/** From the web view to the bridge. */
export type FrameCommand
  = | { type: 'runScript'; script: string }
    | { type: 'navigate'; targetUrl: string };
