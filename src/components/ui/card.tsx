import type { ReactNode } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Card({ children, className = '' }: { children: ReactNode; className?: string }) {
  return <View className={`overflow-hidden rounded-2xl bg-card ${className}`}>{children}</View>;
}

export function Separator({ hasIconInset = false }: { hasIconInset?: boolean }) {
  return <View className={`h-px bg-border ${hasIconInset ? 'ml-16' : 'ml-4'}`} />;
}

type CaptionedProps = { label?: string; footer?: string; children: ReactNode };

/** Puts a heading above `children` and help text below them. */
export function Captioned({ label, footer, children }: CaptionedProps) {
  return (
    <View className="gap-2">
      {label !== undefined && <Text role="heading" variant="group" tone="muted" className="px-4">{label}</Text>}
      {children}
      {footer !== undefined && <Text variant="help" tone="muted" className="px-4">{footer}</Text>}
    </View>
  );
}

type GroupProps = CaptionedProps & {
  /** Aligns the separators with the text of rows that have an icon tile. */
  hasIconInset?: boolean;
};

/** A captioned card that puts a separator between its direct children. */
export function Group({ label, footer, hasIconInset, children }: GroupProps) {
  return (
    <Captioned label={label} footer={footer}>
      <Card>
        {Children.toArray(children).filter(isValidElement).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator hasIconInset={hasIconInset} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Captioned>
  );
}
