export { describeScreenSizes, expect, test } from './fixtures';
export type { PreviewApp } from './preview-app';
