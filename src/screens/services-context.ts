import type { ConnectionController } from '@/features/connection';
import type { DimmingController } from '@/features/dimming';
import type { PagesController } from '@/features/pages';
import type { PressFeedbackController } from '@/features/press-feedback';
import type { SoundsController } from '@/features/sounds';
import type { VariablesController } from '@/features/variables';
import { createContext, use } from 'react';

/** The controllers that screens hand to feature components. */
export type Services = {
  connection: ConnectionController;
  pages: PagesController;
  variables: VariablesController;
  dimming: DimmingController;
  sounds: SoundsController;
  pressFeedback: PressFeedbackController;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
