import type { Buffer } from 'node:buffer';

export type Size = { width: number; height: number };

export type Rect = Size & { x: number; y: number };

/** A file under /web/images/. `render` runs on the first request for it. */
export type PageImage = { name: string; render: () => Buffer | string };

export type CameraName = 'porch' | 'driveway';

export type ServerAction
  = | { kind: 'toggle' | 'turnOn' | 'turnOff'; deviceId: number }
    | { kind: 'adjustLevel'; deviceId: number; delta: number };

/** In a URL, `{cameraOrigin}` stands for the origin of the camera site. */
export type ClientAction
  = | { kind: 'popup'; deviceId: number }
    | { kind: 'advance'; pageId: number; newWindow?: boolean }
    | { kind: 'replace'; pageId: number }
    | { kind: 'back' }
    | { kind: 'pageList' }
    | { kind: 'externalUrl'; url: string; newWindow?: boolean };

export type TextStyle = { size?: number; weight?: number; color?: string; align?: 'left' | 'center' | 'right' };

export type ElementContent
  = | { kind: 'image'; image: PageImage }
    | { kind: 'deviceState'; deviceId: number; onImage: PageImage; offImage: PageImage }
    /** `{value}` in `text` stands for the value of the variable or the level of the device. */
    | { kind: 'text'; text: string; style?: TextStyle; variableId?: number; deviceId?: number }
    | { kind: 'refreshingImage'; camera: CameraName }
    | { kind: 'frame'; url: string }
    | { kind: 'html'; html: string };

export type PageElement = ElementContent & {
  /** Unique within the page. It is the `alt` text of an image and the `title` of a frame. */
  name: string;
  rect: Rect;
  /** The `id` attribute under `elementIdentity: 'id'`. The default derives from the element's index. */
  id?: string;
  serverActions?: ServerAction[];
  clientAction?: ClientAction;
};

export type ControlPage = Size & {
  id: number;
  name: string;
  backgroundColor?: string;
  backgroundImage?: PageImage;
  elements: PageElement[];
};
