import type { VariableFeed } from '@/lib/indigo/variable-feed';
import type { Unsubscribe } from '@/lib/signal';
import type { Controller, ControllerContext } from '@/stores/controller';

export type VariableDependencies = {
  variableFeed: VariableFeed;
  showPage: (pageId: number) => void;
  onPushedPageLeft: (listener: (pageId: number) => void) => Unsubscribe;
  hasSound: (soundId: number) => boolean;
  playSound: (soundId: number) => void;
  speakText: (text: string) => void;
};
export type VariablesController = Controller;
export function createVariablesController(_context: ControllerContext, _dependencies: VariableDependencies): VariablesController {
  return { start: () => () => {} };
}
