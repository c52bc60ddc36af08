import type { KeyValueStorage } from '@/platform/platform-services';
import { z } from 'zod';
import { objectIdSchema } from '@/lib/indigo/object-id';
import { sizeSchema } from '@/lib/page-bridge/page-messages';
import { parseJson } from '@/lib/parse-json';

// The HTML has its own key, so that reading the metadata does not copy megabytes.
const METADATA_KEY = 'snapshot.metadata';
const HTML_KEY = 'snapshot.html';

const metadataSchema = z.object({ origin: z.string(), pageId: objectIdSchema, savedAt: z.number(), detectedSize: sizeSchema });

export type SnapshotMetadata = z.infer<typeof metadataSchema>;
export type Snapshot = SnapshotMetadata & { html: string };

export function readSnapshotMetadata(storage: KeyValueStorage): SnapshotMetadata | null {
  return metadataSchema.safeParse(parseJson(storage.getString(METADATA_KEY) ?? '')).data ?? null;
}

/** Returns null unless there is a snapshot from the server at `origin`. */
export function readSnapshot(storage: KeyValueStorage, origin: string): Snapshot | null {
  const metadata = readSnapshotMetadata(storage);
  const html = metadata?.origin === origin ? storage.getString(HTML_KEY) : undefined;
  return metadata && html ? { ...metadata, html } : null;
}

export function writeSnapshot(storage: KeyValueStorage, { html, ...metadata }: Snapshot): void {
  // An interrupted write must not pair the new HTML with the old time.
  storage.remove(METADATA_KEY);
  storage.set(HTML_KEY, html);
  storage.set(METADATA_KEY, JSON.stringify(metadata));
}

export function deleteSnapshot(storage: KeyValueStorage): void {
  storage.remove(METADATA_KEY);
  storage.remove(HTML_KEY);
}
