import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, getFieldBoxClass } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSites } from '@/hooks/sites/use-sites';
import type { FieldProps } from '@/hooks/use-validated-form';
import type { Panel } from '@/lib/ar/panels';
import { buildStepPanel } from '@/lib/hmi/panels';
import type { Anchor } from '@/lib/hmi/placement';
import { useAnchorRequestStore } from '@/stores/anchor-request-store';

type AnchorFieldProps = FieldProps<Anchor | null> & { name: string; panel: Panel; hint: string };

/** Opens the placement screen, which shows `panel` at the anchor. */
export function AnchorField({ value, onChange, error, name, panel, hint }: AnchorFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sites } = useSites();
  const siteName = sites?.find(({ id }) => id === value?.site_id)?.name ?? t('hmi.onSite');
  const summary = value
    ? t('hmi.anchor.summary', { site: siteName, height: value.z.toFixed(1) })
    : t('hmi.anchor.none');

  const openPlacement = () => {
    useAnchorRequestStore.setState({ request: { name, anchor: value, panel, onChange } });
    navigation.navigate('AnchorPlacement');
  };

  return (
    <Field label={t('hmi.anchor.label')} hint={hint} error={error}>
      <Touchable
        aria-label={`${t('hmi.anchor.label')}: ${summary}`}
        onPress={openPlacement}
        className={`${getFieldBoxClass({ hasError: Boolean(error) })} py-2 pe-4`}
      >
        <Icon name="arView" size={20} color="muted" />
        <Text color={value ? 'foreground' : 'muted'} className="flex-1">
          {summary}
        </Text>
        <Icon name="forward" size={20} color="muted" />
      </Touchable>
    </Field>
  );
}

export function StepAnchorField({ text, ...props }: FieldProps<Anchor | null> & { text: string }): ReactNode {
  const { t } = useTranslation();
  const stepText = text.trim() || t('hmi.step.untitled');
  const [name = ''] = stepText.split('\n');
  return (
    <AnchorField {...props} name={name} panel={buildStepPanel(stepText)} hint={t('hmi.anchor.stepHint')} />
  );
}
