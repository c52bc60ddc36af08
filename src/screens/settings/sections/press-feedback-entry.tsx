import type { SectionEntry } from '../section-entry';
import { PressFeedbackSection, usePressFeedbackSummary } from '@/features/press-feedback';
import { useSoundLibrary } from '@/features/sounds';
import { useServices } from '../../services-context';

function useSummary(): string {
  return usePressFeedbackSummary(useSoundLibrary());
}

function PressFeedbackContent() {
  const { pages, sounds: { previewSound, stopPreview } } = useServices();
  return <PressFeedbackSection bridge={pages.bridge} soundChoices={{ sounds: useSoundLibrary(), previewSound, stopPreview }} />;
}

export const pressFeedbackEntry: SectionEntry = { icon: 'gesture-tap', tint: 'pink', useSummary, Content: PressFeedbackContent };
