import type { WebViewProps } from 'react-native-webview';
import type { DeviceServices } from '@/platform/platform-services';
import { View } from 'react-native';

function ignoreEvent(): void {}

function renderBlackCover() {
  return <View className="absolute inset-0 bg-black" />;
}

// iOS reads several of these only when it creates the web view, so none of them ever changes.
const SHARED_PROPS = {
  // A URL outside the whitelist would skip the guard and open in another app.
  originWhitelist: ['*'],
  // The library's own views are white, and its error view can show the URL with the secret.
  style: { backgroundColor: 'black' },
  renderError: renderBlackCover,
  renderLoading: renderBlackCover,

  allowsLinkPreview: false,
  textInteractionEnabled: false,
  // A string here crashes Android.
  dataDetectorTypes: ['none'],
  // iOS cancels a download only when it has this handler.
  onFileDownload: ignoreEvent,
  mediaCapturePermissionGrantType: 'deny',

  mediaPlaybackRequiresUserAction: false,
  allowsInlineMediaPlayback: true,
  allowsPictureInPictureMediaPlayback: false,
  allowsAirPlayForMediaPlayback: false,
  allowsFullscreenVideo: false,
  // Cameras on the local network rarely offer HTTPS.
  mixedContentMode: 'always',

  textZoom: 100,
  contentMode: 'mobile',
  setBuiltInZoomControls: false,
  bounces: false,
  overScrollMode: 'never',
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
  automaticallyAdjustContentInsets: false,
  autoManageStatusBarEnabled: false,
} satisfies WebViewProps;

/** The props that turn a web view into a kiosk surface, by operating system. */
export const KIOSK_WEB_VIEW_PROPS: Record<DeviceServices['operatingSystem'], WebViewProps> = {
  ios: SHARED_PROPS,
  // An empty list removes Android's selection menu. On iOS a list installs a long-press recognizer.
  android: { ...SHARED_PROPS, menuItems: [] },
};
