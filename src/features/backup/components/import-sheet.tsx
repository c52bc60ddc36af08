import type { Backup } from '../backup-schema';
import type { SoundName } from '../hooks/use-change-formatters';
import type { FailureReason } from '@/lib/indigo/indigo-error';
import { useTranslation } from 'react-i18next';
import { Button, Group, Notice, SecretField, Sheet, showToast, SwitchRow } from '@/components/ui';
import { useFailureText } from '@/components/use-failure-text';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { useRuntime } from '@/stores/app-context';
import { describeChanges } from '../describe-changes';
import { useChangeFormatters } from '../hooks/use-change-formatters';
import { useImportForm } from '../hooks/use-import-form';
import { ChangeList } from './change-list';
import { SoundNotices } from './sound-notices';

function ServerFailure({ reason }: { reason: FailureReason }) {
  const { t } = useTranslation();
  const { title, description } = useFailureText(reason);
  // The host and port come from the file, so the advice to check them does not apply.
  return <Notice kind="error" title={title} description={reason === 'unreachable' ? t('backup.preview.unreachable') : description} />;
}

type ImportSheetProps = { fileName: string; backup: Backup; soundNames: SoundName[]; onClose: () => void };

export function ImportSheet({ fileName, backup, soundNames, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const isConfigured = useRuntime(runtime => runtime.configured);
  const state = useImportForm(backup, () => {
    onClose();
    showToast(t('backup.import.done'));
  });
  const { form, plan, currentSettings, isSecretRequired, failureReason } = state;
  const changes = describeChanges(currentSettings, plan.settings, useChangeFormatters(backup, soundNames));
  const currentOrigin = getServerOrigin(currentSettings.server);
  const options = [
    isConfigured && getServerOrigin(backup.settings.server) !== currentOrigin && 'keepsServerAddress' as const,
    Object.values(backup.settings.statusVariables).some(variableId => variableId !== null) && 'includesStatusVariables' as const,
  ].filter(option => option !== false);

  return (
    <Sheet title={t('backup.preview.title')} subtitle={fileName} onClose={onClose} hasDraft={isSecretRequired}>
      <ChangeList changes={changes} showsPreviousText={isConfigured} />
      <SoundNotices plan={plan} />
      {options.length > 0 && (
        <Group>
          {options.map(name => (
            <form.Field key={name} name={name} listeners={{ onChange: state.clearFailure }}>
              {field => (
                <SwitchRow
                  title={t(`backup.options.${name}.title`)}
                  description={t(`backup.options.${name}.description`, { server: currentOrigin })}
                  value={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          ))}
        </Group>
      )}
      {isSecretRequired && (
        <form.Field name="secret" validators={{ onSubmit: state.validateSecret }} listeners={{ onChange: state.clearFailure }}>
          {field => (
            <SecretField
              label={t(`backup.secret.${plan.settings.server.authType}`)}
              help={t('backup.secret.help', { server: getServerOrigin(plan.settings.server) })}
              value={field.state.value}
              error={field.state.meta.errors[0]}
              isInvalid={failureReason === 'authRefused'}
              returnKeyType="go"
              onChangeText={field.handleChange}
              onSubmitEditing={state.submitImport}
            />
          )}
        </form.Field>
      )}
      {failureReason && <ServerFailure reason={failureReason} />}
      {state.hasSaveFailed && <Notice kind="error" title={t('connection.save.failed')} description={t('connection.save.failedHelp')} />}
      {changes.length > 0 || isSecretRequired
        ? <Button label={t('backup.preview.apply')} isLoading={state.isImporting} onPress={state.submitImport} />
        : <Button label={t('common.done')} variant="secondary" onPress={onClose} />}
    </Sheet>
  );
}
