import type { PageContext } from './page-context';
import type { PostMessage } from './post-message';
import type { Size } from '@/lib/page-bridge/geometry';
import type { PageCommand, PageScriptOptions } from '@/lib/page-bridge/page-commands';
import { interceptNavigation } from './guard/intercept-navigation';
import { lockDownPage } from './guard/lock-down';
import { createPageScaler } from './layout/page-scaler';
import { managePageMedia } from './media/page-media';
import { revalidateImages } from './media/revalidate-images';
import { observePresses } from './press/observe-presses';
import { pickElement } from './press/pick-element';
import { waitUntilLoaded } from './readiness';
import { captureSnapshot } from './snapshot/capture-snapshot';
import { readSecret } from './urls';

/** Connects the parts of the page script in the requested control page. Returns the handler of the app's commands. */
export function startControlPage(options: PageScriptOptions, postMessage: PostMessage): (command: PageCommand) => void {
  let { configuration } = options;
  let reportedSize: Size | null = null;

  const getConfiguration = () => configuration;
  const scaler = createPageScaler({ getConfiguration, onTransformChange: handleTransformChange });
  const context: PageContext = { pageId: options.pageId, secret: readSecret(), postMessage, getConfiguration, getTransform: scaler.getTransform };
  const media = managePageMedia(context);
  // This comes before the other click listeners, which must see a retargeted tap only once.
  const getLastPressPoint = observePresses(context);
  interceptNavigation(options, postMessage);
  lockDownPage();

  function handleTransformChange(): void {
    media.inlineFrame.updateLayout();
    const detectedSize = scaler.getDetectedSize();
    if (reportedSize && (reportedSize.width !== detectedSize.width || reportedSize.height !== detectedSize.height)) {
      reportedSize = detectedSize;
      postMessage({ type: 'sizeChanged', detectedSize });
    }
  }

  async function reportReadiness(): Promise<void> {
    if (!await waitUntilLoaded()) {
      postMessage({ type: 'empty' });
      return;
    }
    if (options.revalidateImages) {
      await media.refreshingImages.probeImages();
      await revalidateImages(media.isLiveImage);
    }
    await scaler.start();
    reportedSize = scaler.getDetectedSize();
    postMessage({ type: 'ready', detectedSize: reportedSize });
    media.refreshingImages.startProbing();
  }

  void reportReadiness();

  return (command) => {
    switch (command.type) {
      case 'configure':
        configuration = command.configuration;
        return scaler.applyTransform();
      case 'setRetained':
        return media.setRetained(command.isRetained);
      case 'openFrame':
        return media.inlineFrame.open(command.url, getLastPressPoint());
      case 'closeFrame':
        return media.inlineFrame.close();
      case 'pickElement':
        return pickElement(command, context);
      case 'captureSnapshot':
        return captureSnapshot({ context, scaler, media });
      case 'ping':
        return postMessage({ type: 'pong' });
    }
  };
}
