export { describeScreenSizes, expect, test } from './fixtures';
export type { KioskOptions, PreviewApp } from './preview-app';
