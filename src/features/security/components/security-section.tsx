import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/stores/app-context';
import { DeviceLockGuide } from './device-lock-guide';
import { PinSettings } from './pin-settings';

export function useSecuritySummary(): string {
  const { t } = useTranslation();
  return t(useRuntime(runtime => runtime.hasPin) ? 'security.status.on.title' : 'security.status.off.title');
}

export function SecuritySection() {
  return (
    <>
      <PinSettings />
      <DeviceLockGuide />
    </>
  );
}
