import type { ReactNode } from 'react';

export function Icon({ path }: { path: string }) {
  return <svg viewBox="0 0 24 24" aria-hidden><path d={path} /></svg>;
}

export function Section({ title, badge, children }: { title: string; badge?: ReactNode; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <div className="section-header">
        <h2>{title}</h2>
        {badge}
      </div>
      <div className="card">{children}</div>
    </section>
  );
}

type SegmentsProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <div className="segments" role="group" aria-label={label}>
      {options.map(option => (
        <button key={option.value} type="button" aria-pressed={option.value === value} onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  );
}
