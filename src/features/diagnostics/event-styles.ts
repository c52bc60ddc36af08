import type { IconName, Tint } from '@/components/ui';
import type { EventCode } from '@/stores/event-log';

/** `warning` is for events that need no action: a temporary outage or a blocked link. */
export type Severity = 'success' | 'info' | 'warning' | 'error';

export const SEVERITY_TINTS: Record<Severity, Tint> = { success: 'green', info: 'violet', warning: 'amber', error: 'red' };

export const EVENT_STYLES: Record<EventCode, { icon: IconName; severity: Severity }> = {
  connected: { icon: 'lan-connect', severity: 'success' },
  disconnected: { icon: 'lan-disconnect', severity: 'warning' },
  heartbeatTimeout: { icon: 'lan-disconnect', severity: 'warning' },
  reconnectAttempt: { icon: 'sync', severity: 'warning' },
  authFailed: { icon: 'key-alert-outline', severity: 'error' },
  secretMissing: { icon: 'key-remove', severity: 'error' },
  invalidMessage: { icon: 'message-alert-outline', severity: 'error' },
  variableUpdate: { icon: 'variable', severity: 'info' },
  valueIgnored: { icon: 'variable', severity: 'error' },
  variableMissing: { icon: 'variable', severity: 'error' },
  variableWriteFailed: { icon: 'variable', severity: 'error' },
  soundMissing: { icon: 'music-note-off-outline', severity: 'error' },
  soundFailed: { icon: 'volume-off', severity: 'error' },
  speechFailed: { icon: 'account-voice-off', severity: 'error' },
  pageLinkBlocked: { icon: 'link-off', severity: 'warning' },
  linkBlocked: { icon: 'link-off', severity: 'warning' },
  frameBoxMissing: { icon: 'video-off-outline', severity: 'error' },
  pageNotFound: { icon: 'file-question-outline', severity: 'error' },
  pageLoadFailed: { icon: 'file-alert-outline', severity: 'error' },
  pageLoadTimeout: { icon: 'timer-alert-outline', severity: 'error' },
  pageCrashed: { icon: 'restart-alert', severity: 'error' },
  pageUnresponsive: { icon: 'restart-alert', severity: 'error' },
  snapshotFailed: { icon: 'image-off-outline', severity: 'error' },
  deviceCallFailed: { icon: 'tablet', severity: 'error' },
  renderFailed: { icon: 'restart-alert', severity: 'error' },
  uncaughtError: { icon: 'alert-circle-outline', severity: 'error' },
  settingReset: { icon: 'cog-refresh-outline', severity: 'error' },
  newerFormat: { icon: 'update', severity: 'error' },
};
