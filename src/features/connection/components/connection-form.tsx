import type { ReactNode } from 'react';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useUnsavedChanges } from '@/components/unsaved-changes';
import { useConnectionForm } from '../hooks/use-connection-form';
import { ConnectionFields } from './connection-fields';
import { TestFailure, TestSuccess } from './test-result';

type ConnectionFormProps = {
  saveLabel: string;
  onSaved: () => void;
  /** Further content of the success notice. */
  successContent?: ReactNode;
  /** Shown below the buttons. */
  children?: ReactNode;
  /** When it makes the form grow, the buttons stay at the bottom. */
  className?: string;
};

/** The form that Setup and the Connection section share. It needs a `SheetHost` above it. */
export function ConnectionForm({ saveLabel, onSaved, successContent, children, className = '' }: ConnectionFormProps) {
  const { t } = useTranslation();
  const state = useConnectionForm(onSaved);
  const { testedConnection, failureReason } = state;
  useUnsavedChanges(useStore(state.form.store, formState => !formState.isDefaultValue));

  return (
    <View className={`gap-4 ${className}`}>
      <View className="grow gap-4">
        <ConnectionFields state={state} />
        {failureReason && <TestFailure reason={failureReason} />}
        {testedConnection && <TestSuccess tested={testedConnection}>{successContent}</TestSuccess>}
        {state.hasSaveFailed && <Notice kind="error" title={t('connection.save.failed')} description={t('connection.save.failedHelp')} />}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('connection.test.action')}
          variant={testedConnection ? 'secondary' : 'primary'}
          isLoading={state.isTesting}
          onPress={state.startTest}
          className="shrink grow basis-49"
        />
        <Button label={saveLabel} isDisabled={!testedConnection} isLoading={state.isSaving} onPress={state.saveConnection} className="shrink grow basis-49" />
      </View>
      {children}
    </View>
  );
}
