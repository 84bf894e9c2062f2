import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import type { ValidatedForm } from '@/hooks/use-validated-form';
import { SECURITY_MODES, type SourceValues } from '@/lib/sources/source-form';

type SourceFieldsProps = { form: ValidatedForm<SourceValues>; hasStoredPassword: boolean };

/** The fields that depend on the protocol. */
export function SourceFields({ form, hasStoredPassword }: SourceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { kind, security_mode, username } = form.values;
  const security = form.getFieldProps('security_mode');

  return (
    <>
      {kind === 'opcua' && (
        <SelectField
          label={t('sources.security')}
          hint={t(`sources.securityHints.${security_mode}`)}
          options={SECURITY_MODES.map((value) => ({
            value,
            label: t(`sources.securityModes.${value}`),
            description: t(`sources.securityHints.${value}`),
          }))}
          {...security}
        />
      )}
      {kind === 'mqtt' && (
        <SwitchField
          label={t('sources.useTls')}
          hint={t(security_mode === 'none' ? 'sources.noTlsHint' : 'sources.securityHints.sign_and_encrypt')}
          value={security_mode !== 'none'}
          onChange={(hasTls) => security.onChange(hasTls ? 'sign_and_encrypt' : 'none')}
        />
      )}
      {kind === 'modbus' ? (
        <TextField
          kind="integer"
          label={t('sources.unitId')}
          hint={t('sources.unitIdHint')}
          {...form.getFieldProps('unit_id')}
        />
      ) : (
        <>
          <TextField
            label={t('sources.username')}
            hint={t('sources.usernameHint')}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            {...form.getFieldProps('username')}
          />
          {username.trim() !== '' && (
            <TextField
              kind="password"
              autoComplete="off"
              label={t('sources.password')}
              hint={hasStoredPassword ? t('sources.passwordKept') : undefined}
              {...form.getFieldProps('password')}
            />
          )}
        </>
      )}
      {kind === 'mqtt' ? (
        <TextField
          kind="multiline"
          label={t('sources.topicFilters')}
          hint={t('sources.topicFiltersHint')}
          placeholder="plant/#"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getFieldProps('topic_filters')}
        />
      ) : (
        <TextField
          kind="integer"
          label={t('sources.samplingInterval')}
          hint={t(`sources.samplingHints.${kind}`)}
          suffix="ms"
          {...form.getFieldProps('sampling_interval_ms')}
        />
      )}
    </>
  );
}
