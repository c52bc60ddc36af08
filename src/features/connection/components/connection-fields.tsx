import type { AnyFieldApi } from '@tanstack/react-form';
import type { ConnectionFormState } from '../hooks/use-connection-form';
import type { ServerAccess } from '@/lib/indigo/server-access';
import { useField, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagePickerSheet } from '@/components/page-picker-sheet';
import { Button, Card, FieldError, SecretField, SegmentedControl, SwitchRow, TextField, useTextScale } from '@/components/ui';
import { parseObjectId } from '@/lib/indigo/object-id';
import { SECRET_MASK } from '@/lib/indigo/redact-secret';
import { getReusableSecret } from '../connection-form-schema';
import { isPastedText } from '../is-pasted-text';

const AUTH_TYPES = ['apiKey', 'localSecret'] as const;
const SAVED_SECRET_PLACEHOLDER = SECRET_MASK.repeat(4);
const MIN_HOST_WIDTH = 180;
const PORT_WIDTH = 92;

type FieldsProps = { state: ConnectionFormState };

/** A field shows its error only after it was left or the form was submitted, so that unfinished input is not flagged. */
function useVisibleError(field: AnyFieldApi): string | undefined {
  const wasSubmitted = useStore(field.form.store, formState => formState.submissionAttempts > 0);
  const { isBlurred, errors } = field.state.meta;
  return wasSubmitted || isBlurred ? errors[0]?.message : undefined;
}

function getInputProps(field: AnyFieldApi) {
  return { value: field.state.value, onChangeText: field.handleChange, onBlur: field.handleBlur };
}

function AddressFields({ state: { form, applyAddress, failureReason } }: FieldsProps) {
  const { t } = useTranslation();
  const host = useField({ form, name: 'host' });
  const port = useField({ form, name: 'port' });
  const useHttps = useField({ form, name: 'useHttps' });
  const textScale = useTextScale();
  const hostError = useVisibleError(host);
  const portError = useVisibleError(port);
  const isAddressWrong = failureReason === 'unreachable' || failureReason === 'unexpectedReply' || failureReason === 'redirected';

  // Typed text is split only on blur, so that the field never changes under the cursor.
  function handleHostChange(text: string): void {
    if (isPastedText(form.getFieldValue('host'), text))
      applyAddress(text);
    else
      host.handleChange(text);
  }

  function handleHostBlur(): void {
    applyAddress();
    host.handleBlur();
  }

  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-3">
          <View className="shrink grow" style={{ flexBasis: MIN_HOST_WIDTH * textScale }}>
            <TextField
              label={t('connection.fields.host')}
              placeholder={t('connection.fields.hostPlaceholder')}
              inputMode="url"
              value={host.state.value}
              onChangeText={handleHostChange}
              onBlur={handleHostBlur}
              isInvalid={isAddressWrong || hostError !== undefined}
            />
          </View>
          <View style={{ width: PORT_WIDTH * textScale }}>
            <TextField label={t('connection.fields.port')} inputMode="numeric" {...getInputProps(port)} isInvalid={isAddressWrong || portError !== undefined} />
          </View>
        </View>
        <FieldError message={hostError} className="px-4" />
        <FieldError message={portError} className="px-4" />
      </View>
      <Card className="border border-border">
        <SwitchRow title={t('connection.fields.useHttps')} value={useHttps.state.value} onChange={useHttps.handleChange} />
      </Card>
    </>
  );
}

function SecretFields({ state: { form, savedAccess, failureReason } }: FieldsProps) {
  const { t } = useTranslation();
  const authType = useField({ form, name: 'authType' });
  const secret = useField({ form, name: 'secret' });
  const canReuseSecret = useStore(form.store, formState => getReusableSecret(formState.values, savedAccess) !== null);
  const savedSecretHelpKey = canReuseSecret ? 'saved' : 'newServer';
  const helpKey = savedAccess && secret.state.value === '' ? savedSecretHelpKey : authType.state.value;

  return (
    <>
      <SegmentedControl
        label={t('connection.fields.authType')}
        options={AUTH_TYPES.map(value => ({ value, label: t(`connection.fields.${value}`) }))}
        value={authType.state.value}
        onChange={value => value !== authType.state.value && authType.handleChange(value)}
      />
      <SecretField
        label={t(`connection.fields.${authType.state.value}`)}
        placeholder={canReuseSecret ? SAVED_SECRET_PLACEHOLDER : undefined}
        help={t(`connection.secretHelp.${helpKey}`)}
        {...getInputProps(secret)}
        error={useVisibleError(secret)}
        isInvalid={failureReason === 'authRefused'}
      />
    </>
  );
}

function DefaultPageField({ state: { form, validateAccess, startTest, failureReason } }: FieldsProps) {
  const { t } = useTranslation();
  const pageId = useField({ form, name: 'pageId' });
  const [pickerAccess, setPickerAccess] = useState<ServerAccess | null>(null);
  const selectedId = parseObjectId(pageId.state.value);

  function handleSelect(id: number): void {
    pageId.handleChange(String(id));
    setPickerAccess(null);
  }

  return (
    <>
      <TextField
        label={t('connection.fields.pageId')}
        inputMode="numeric"
        {...getInputProps(pageId)}
        onSubmitEditing={startTest}
        error={useVisibleError(pageId)}
        isInvalid={failureReason === 'pageNotFound'}
        trailing={<Button label={t('common.choose')} variant="link" size="small" onPress={() => setPickerAccess(validateAccess())} />}
      />
      {pickerAccess && (
        <PagePickerSheet
          access={pickerAccess}
          title={t('connection.fields.pickerTitle')}
          selectedIds={selectedId === null ? [] : [selectedId]}
          onSelect={handleSelect}
          onClose={() => setPickerAccess(null)}
        />
      )}
    </>
  );
}

export function ConnectionFields({ state }: FieldsProps) {
  return (
    <View className="gap-3">
      <AddressFields state={state} />
      <SecretFields state={state} />
      <DefaultPageField state={state} />
    </View>
  );
}
