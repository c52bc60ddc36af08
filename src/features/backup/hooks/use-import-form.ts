import type { Backup } from '../backup-schema';
import { useForm, useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalNetworkRetry } from '@/components/use-local-network-retry';
import { IndigoError } from '@/lib/indigo/indigo-error';
import { parseSecret } from '@/lib/indigo/parse-secret';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { useAppContext, useServerAccess, useSettings } from '@/stores/app-context';
import { applyImport } from '../apply-import';
import { planImport } from '../plan-import';

/** The options, the resulting plan and the request of one import. */
export function useImportForm(backup: Backup, onImported: () => void) {
  const { t } = useTranslation();
  const context = useAppContext();
  const currentSettings = useSettings(settings => settings);
  const savedAccess = useServerAccess();

  const form = useForm({ defaultValues: { includesStatusVariables: false, keepsServerAddress: false, secret: '' } });
  const values = useStore(form.store, state => state.values);
  const plan = planImport(currentSettings, backup, values);
  const isSecretRequired = savedAccess?.origin !== getServerOrigin(plan.settings.server);

  // Closing the sheet cancels the import.
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const request = useMutation({
    mutationFn: () => {
      abortControllerRef.current = new AbortController();
      return applyImport(context, plan.settings, { secret: isSecretRequired ? parseSecret(values.secret) : null, signal: abortControllerRef.current.signal });
    },
    onSuccess: onImported,
  });
  const failureReason = request.error instanceof IndigoError ? request.error.reason : null;
  useLocalNetworkRetry(failureReason === 'unreachable', () => request.mutate());

  function validateSecret({ value }: { value: string }): string | undefined {
    if (parseSecret(value) !== null)
      return undefined;
    return t(value.trim() === '' ? `connection.errors.${plan.settings.server.authType}Missing` : 'connection.errors.secretInvalid');
  }

  async function submitImport(): Promise<void> {
    const errors = isSecretRequired ? await form.validateField('secret', 'submit') : [];
    if (errors.length === 0)
      request.mutate();
  }

  return {
    form,
    plan,
    currentSettings,
    isSecretRequired,
    validateSecret,
    submitImport,
    isImporting: request.isPending,
    failureReason,
    hasSaveFailed: request.isError && failureReason === null,
    clearFailure: request.reset,
  };
}
