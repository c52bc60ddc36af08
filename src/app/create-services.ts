import type { Services } from '@/screens/services-context';
import type { Controller, ControllerContext } from '@/stores/controller';
import { createConnectionController } from '@/features/connection';
import { createDimmingController } from '@/features/dimming';
import { createDisplayController } from '@/features/display';
import { createPagesController } from '@/features/pages';
import { createPressFeedbackController } from '@/features/press-feedback';
import { createSoundsController } from '@/features/sounds';
import { createVariablesController } from '@/features/variables';
import { getErrorMessage } from '@/lib/get-error-message';
import { combineSubscriptions } from '@/lib/signal';
import { createCredentialLoader } from '@/stores/credentials';

function createErrorLogger({ stores, platform }: ControllerContext): Controller {
  return { start: () => platform.handleUncaughtErrors(error => stores.logEvent({ code: 'uncaughtError', value: getErrorMessage(error) })) };
}

/** Creates the controllers and connects them. Features meet here, since none imports another. */
export function createServices(context: ControllerContext): Services & Controller {
  const connection = createConnectionController(context);
  const pages = createPagesController(context);
  const dimming = createDimmingController(context);
  const sounds = createSoundsController(context);
  const pressFeedback = createPressFeedbackController(context, { bridge: pages.bridge, playSound: sounds.playPressSound });
  const variables = createVariablesController(context, {
    variableFeed: connection.variableFeed,
    showPage: (pageId) => {
      pages.showPushedPage(pageId);
      dimming.handlePagePush();
    },
    onPushedPageLeft: pages.onPushedPageLeft,
    hasSound: sounds.hasSound,
    playSound: sounds.playAnnouncement,
    speakText: sounds.speakText,
  });

  const controllers: Controller[] = [
    createErrorLogger(context),
    createCredentialLoader(context),
    createDisplayController(context),
    dimming,
    sounds,
    pages,
    pressFeedback,
    variables,
    connection,
  ];

  return {
    connection,
    pages,
    variables,
    dimming,
    sounds,
    pressFeedback,
    start: () => combineSubscriptions(controllers.map(controller => controller.start())),
  };
}
