import type { ConnectionFormValues, ValidConnection } from '../connection-form-schema';
import type { TestedConnection } from '../save-tested-connection';
import type { ServerAccess } from '@/lib/indigo/server-access';
import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLocalNetworkRetry } from '@/components/use-local-network-retry';
import { getFailureReason } from '@/lib/indigo/indigo-error';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { splitAddress } from '@/lib/indigo/split-address';
import { testConnection } from '@/lib/indigo/test-connection';
import { useAppContext, useServerAccess, useSettings } from '@/stores/app-context';
import { createConnectionFormSchema, getFormAccess, getFormValues } from '../connection-form-schema';
import { saveTestedConnection } from '../save-tested-connection';

const ACCESS_FIELD_NAMES = ['host', 'port', 'secret'] as const;

/** The state and the requests of the connection form. Only a connection that has just passed its test can be saved. */
export function useConnectionForm(onSaved: () => void) {
  const { t } = useTranslation();
  const context = useAppContext();
  const savedAccess = useServerAccess();
  const savedServer = useSettings(settings => settings.server);
  const defaultValues = useMemo(() => getFormValues(savedServer), [savedServer]);
  const createSchema = (values: ConnectionFormValues) => createConnectionFormSchema(values, savedAccess, t);

  const test = useMutation({
    mutationFn: async (connection: ValidConnection): Promise<TestedConnection> => {
      const result = await testConnection(context.platform, { origin: getServerOrigin(connection), secret: connection.secret }, connection.pageId);
      return { ...result, connection, testedAt: Date.now() };
    },
  });
  const save = useMutation({ mutationFn: (tested: TestedConnection) => saveTestedConnection(context, tested) });
  const failureReason = test.isError ? getFailureReason(test.error) : null;

  function clearResults(): void {
    test.reset();
    save.reset();
  }

  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: ({ value, formApi }) => formApi.parseValuesWithSchema(createSchema(value)) },
    listeners: { onChange: clearResults },
    onSubmit: ({ value }) => test.mutate(createSchema(value).parse(value)),
  });

  useLocalNetworkRetry(test.isPending || failureReason === 'unreachable', () => test.variables && test.mutate(test.variables));

  /** Distributes an address over the fields that it states. An unchanged field keeps the result of the test. */
  function applyAddress(text = form.state.values.host): void {
    const parts: Partial<ConnectionFormValues> = splitAddress(text);
    for (const fieldName of Object.keys(parts) as (keyof ConnectionFormValues)[]) {
      const value = parts[fieldName];
      if (value !== undefined && value !== form.getFieldValue(fieldName))
        form.setFieldValue(fieldName, value);
    }
  }

  function startTest(): void {
    Keyboard.dismiss();
    applyAddress();
    void form.handleSubmit();
  }

  /** Returns the access that the form describes, or shows what is wrong with it and returns null. */
  function validateAccess(): ServerAccess | null {
    applyAddress();
    for (const fieldName of ACCESS_FIELD_NAMES)
      form.setFieldMeta(fieldName, meta => ({ ...meta, isBlurred: true }));
    void form.validate('change');
    return getFormAccess(form.state.values, savedAccess);
  }

  function handleSaved(): void {
    form.reset(getFormValues(context.stores.settings.getState().server));
    clearResults();
    onSaved();
  }

  return {
    form,
    savedAccess,
    applyAddress,
    validateAccess,
    startTest,
    isTesting: test.isPending,
    testedConnection: test.data,
    failureReason,
    saveConnection: () => test.data && save.mutate(test.data, { onSuccess: handleSaved }),
    isSaving: save.isPending,
    hasSaveFailed: save.isError,
  };
}

export type ConnectionFormState = ReturnType<typeof useConnectionForm>;
