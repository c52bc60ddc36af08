import { connectionEntry } from './sections/connection-entry';
import { diagnosticsEntry } from './sections/diagnostics-entry';
import { dimmingEntry } from './sections/dimming-entry';
import { displayEntry } from './sections/display-entry';
import { generalEntry } from './sections/general-entry';
import { pagesEntry } from './sections/pages-entry';
import { pressFeedbackEntry } from './sections/press-feedback-entry';
import { securityEntry } from './sections/security-entry';
import { soundsEntry } from './sections/sounds-entry';
import { variablesEntry } from './sections/variables-entry';

/** The sections of Settings, in display order. */
export const SECTION_ENTRIES = {
  connection: connectionEntry,
  pages: pagesEntry,
  variables: variablesEntry,
  display: displayEntry,
  dimming: dimmingEntry,
  pressFeedback: pressFeedbackEntry,
  sounds: soundsEntry,
  security: securityEntry,
  diagnostics: diagnosticsEntry,
  general: generalEntry,
};

export type SectionId = keyof typeof SECTION_ENTRIES;

export const SECTION_IDS = Object.keys(SECTION_ENTRIES) as SectionId[];
