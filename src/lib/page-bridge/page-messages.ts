import type { PageCommand } from './page-commands';
import type { Unsubscribe } from '@/lib/signal';
import { z } from 'zod';
import { parseJson } from '@/lib/parse-json';

const pointSchema = z.object({ x: z.number(), y: z.number() });
export const sizeSchema = z.object({ width: z.number().positive(), height: z.number().positive() });
export const rectangleSchema = z.object({ ...pointSchema.shape, ...sizeSchema.shape });

const pageMessageSchema = z.discriminatedUnion('type', [
  /** The document has content, is scaled and can be shown. */
  z.object({ type: z.literal('ready'), detectedSize: sizeSchema }),
  /** The document finished loading and stayed without content. */
  z.object({ type: z.literal('empty') }),
  z.object({ type: z.literal('sizeChanged'), detectedSize: sizeSchema }),
  /** The script cancelled a navigation to the absolute `url`. The app decides what happens next. */
  z.object({ type: z.literal('navigate'), url: z.string() }),
  z.object({ type: z.literal('back') }),
  /** The script runs in a document other than the requested page, and has hidden it. */
  z.object({ type: z.literal('unexpectedDocument'), url: z.string() }),
  /** Touch-down on a control. `rectangle` and `point` are in screen coordinates. */
  z.object({
    type: z.literal('press'),
    elementId: z.string(),
    rectangle: rectangleSchema,
    cornerRadius: z.number(),
    point: pointSchema,
  }),
  z.object({ type: z.literal('frameOpened') }),
  z.object({ type: z.literal('frameBoxMissing'), url: z.string() }),
  z.object({
    type: z.literal('elementPicked'),
    element: z.object({
      elementId: z.string(),
      screenRectangle: rectangleSchema,
      designRectangle: rectangleSchema,
    }).nullable(),
  }),
  /** `html` is an inert, self-contained document that is laid out at `detectedSize`. */
  z.object({ type: z.literal('snapshot'), html: z.string(), detectedSize: sizeSchema }),
  z.object({ type: z.literal('snapshotFailed'), reason: z.string() }),
  /** The retained page has a stream that it cannot close. The app discards the view. */
  z.object({ type: z.literal('retentionFailed') }),
  /** The page's streams and the retained views' long polls could leave no connection for a tap. */
  z.object({ type: z.literal('manyStreams') }),
  z.object({ type: z.literal('pong') }),
]);

/** A message from the page script to the app. On the wire it is the JSON text of `{ token, message }`. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** The channel to whichever page is visible. */
export type VisiblePageBridge = {
  sendCommand: (command: PageCommand) => void;
  onMessage: (listener: (message: PageMessage) => void) => Unsubscribe;
};

const envelopeSchema = z.object({ token: z.string(), message: pageMessageSchema });

/** Returns null unless `data` is a valid message that carries `expectedToken`. Any iframe can post to the app. */
export function parsePageMessage(data: string, expectedToken: string): PageMessage | null {
  const envelope = envelopeSchema.safeParse(parseJson(data)).data;
  return envelope?.token === expectedToken ? envelope.message : null;
}
