import type { IconName, Tone } from '@/components/ui';
import type { Rectangle } from '@/lib/page-bridge/geometry';
import { useWindowDimensions, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { getRectangleStyle } from '@/components/rectangle-style';
import { Icon } from '@/components/ui';

const MAX_SIZE = { width: 232, height: 176 };

type TileProps = { icon: IconName; tone?: Tone; unit: number };

function Tile({ icon, tone = 'default', unit }: TileProps) {
  return (
    <View className="flex-1 items-center justify-center bg-tint-sky/20" style={{ borderRadius: unit }}>
      <Icon name={icon} tone={tone} size={Math.ceil(unit * 4)} />
    </View>
  );
}

/** A stylized control page. Its tiles make cropping visible. */
function PageSketch({ rectangle }: { rectangle: Rectangle }) {
  const unit = Math.min(rectangle.width, rectangle.height) / 32;
  const directionClassName = rectangle.width >= rectangle.height ? 'flex-row' : 'flex-col-reverse';
  return (
    <View testID="miniature-page" style={[getRectangleStyle(rectangle), { padding: unit * 1.6, gap: unit }]} className={`bg-tint-blue/25 ${directionClassName}`}>
      <View className="flex-1" style={{ gap: unit }}>
        <View className="flex-1 flex-row" style={{ gap: unit }}>
          <Tile icon="lightbulb-on" tone="warning" unit={unit} />
          <Tile icon="fan" unit={unit} />
        </View>
        <View className="flex-1 flex-row" style={{ gap: unit }}>
          <Tile icon="lock" unit={unit} />
          <Tile icon="thermometer" unit={unit} />
        </View>
      </View>
      <Tile icon="cctv" unit={unit} />
    </View>
  );
}

/** Draws this device with the page at `pageRectangle`, which is in screen coordinates. Null draws an empty screen. */
export function ScreenMiniature({ pageRectangle }: { pageRectangle: Rectangle | null }) {
  const screen = useWindowDimensions();
  const ratio = Math.min(MAX_SIZE.width / screen.width, MAX_SIZE.height / screen.height);
  const miniaturePage = pageRectangle && {
    x: pageRectangle.x * ratio,
    y: pageRectangle.y * ratio,
    width: pageRectangle.width * ratio,
    height: pageRectangle.height * ratio,
  };

  return (
    <ScopedTheme theme="dark">
      <View aria-hidden className="rounded-2xl bg-raised p-1.5">
        <View style={{ width: screen.width * ratio, height: screen.height * ratio }} className="items-center justify-center overflow-hidden rounded-[10px] bg-black">
          {miniaturePage ? <PageSketch rectangle={miniaturePage} /> : <Icon name="lan-disconnect" size={32} tone="muted" />}
        </View>
      </View>
    </ScopedTheme>
  );
}
