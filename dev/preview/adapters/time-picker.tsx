import type { CSSProperties } from 'react';
import type { TimePickerProps } from '@/platform/platform-services';

const CHIP_STYLE: CSSProperties = {
  position: 'relative',
  padding: '8px 12px',
  borderRadius: 10,
  background: 'var(--color-control)',
  color: 'var(--color-foreground)',
  font: '15px/20px var(--font-inter-semibold), system-ui, sans-serif',
  whiteSpace: 'nowrap',
};

const INPUT_STYLE: CSSProperties = { position: 'absolute', top: -4, left: 0, width: '100%', height: 44, opacity: 0, cursor: 'pointer' };

/** The browser's time input lies invisibly over the chip, since it cannot show `formattedValue` itself. */
export function TimePicker({ accessibilityLabel, value, formattedValue, onChange }: TimePickerProps) {
  return (
    <div style={CHIP_STYLE}>
      <span aria-hidden>{formattedValue}</span>
      <input
        type="time"
        required
        aria-label={accessibilityLabel}
        value={value}
        style={INPUT_STYLE}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => event.target.value && onChange(event.target.value)}
      />
    </div>
  );
}
