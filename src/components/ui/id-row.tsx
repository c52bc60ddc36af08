import type { ReactNode } from 'react';
import type { DraftText } from './use-draft-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompactInput } from './compact-input';
import { Row } from './row';

/** Fits 10 digits. */
const ID_INPUT_WIDTH = 118;

type IdRowProps = {
  title: string;
  /** The accessible name of the input. */
  inputLabel: string;
  draft: DraftText;
  /** A small button after the input. */
  children: ReactNode;
};

/** A row in which the ID of an Indigo page or variable is typed. */
export function IdRow({ title, inputLabel, draft, children }: IdRowProps) {
  const { t } = useTranslation();
  return (
    <Row title={title} error={draft.error}>
      <View className="shrink flex-row flex-wrap gap-2">
        <CompactInput label={inputLabel} placeholder={t('common.idPlaceholder')} inputMode="numeric" width={ID_INPUT_WIDTH} {...draft.inputProps} />
        {children}
      </View>
    </Row>
  );
}
