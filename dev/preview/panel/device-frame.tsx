import type { Ref } from 'react';
import { useEffect, useRef, useState } from 'react';

export const APP_PATH = '/?deviceFrame=none';

const DEVICE_MODELS = {
  tablet: { shortSide: 820, longSide: 1180, bezelWidth: 24, screenRadius: 18 },
  phone: { shortSide: 390, longSide: 844, bezelWidth: 12, screenRadius: 24 },
};

export type DeviceModel = keyof typeof DEVICE_MODELS;

type DeviceFrameProps = { model: DeviceModel; isLandscape: boolean; frameRef: Ref<HTMLIFrameElement> };

/** The app has its own document, so it measures the device's size and coordinates whatever the frame's scale is. */
export function DeviceFrame({ model, isLandscape, frameRef }: DeviceFrameProps) {
  const stageRef = useRef<HTMLDivElement>(null);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && setStageSize(entry.contentRect));
    if (stageRef.current)
      observer.observe(stageRef.current);
    return () => observer.disconnect();
  }, []);

  const { shortSide, longSide, bezelWidth, screenRadius } = DEVICE_MODELS[model];
  const width = isLandscape ? longSide : shortSide;
  const height = isLandscape ? shortSide : longSide;
  const scale = Math.min(1, stageSize.width / (width + 2 * bezelWidth), stageSize.height / (height + 2 * bezelWidth));

  return (
    <div ref={stageRef} className="stage">
      <div className="device" style={{ padding: bezelWidth, borderRadius: screenRadius + bezelWidth, scale: String(scale) }}>
        <iframe ref={frameRef} title="Sconce" src={APP_PATH} allow="autoplay" style={{ width, height, borderRadius: screenRadius }} />
      </div>
    </div>
  );
}
