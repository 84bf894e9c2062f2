import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { IconTile, StatusPill, type Tone } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';

type AuditEntry = Schemas['AuditEntry'];

const TARGET_ICONS: Record<string, IconName | undefined> = {
  user: 'person',
  invite: 'invite',
  group: 'group',
  data_source: 'source',
  tag: 'sensor',
  alarm: 'alarm',
};
const ACTION_TONES: Partial<Record<AuditEntry['action'], Tone>> = {
  deleted: 'error',
  deactivated: 'warning',
  revoked: 'warning',
  shelved: 'warning',
};
// Every other field holds the users' own text, which is never translated.
const ENUMERATED_FIELDS = ['condition', 'enabled', 'kind', 'security_mode'];

export function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  // A newer server can record targets and fields that this app has no name for.
  const translateName = (prefix: string, name: string) => t(`${prefix}.${name}`, name.replaceAll('_', ' '));

  const formatValue = (field: string, value: string | null) => {
    if (value === null) return t('common.none');
    if (field === 'role') return translateName('common.roles', value);
    if (field === 'shelved_until') return formatTimestamp(value);
    return ENUMERATED_FIELDS.includes(field) ? translateName('audit.values', value) : value;
  };
  const describeChange = ({ field, before, after, is_secret }: Schemas['AuditChange']) => {
    if (is_secret) return t('audit.secretChanged');
    if (entry.action !== 'updated') return formatValue(field, after);
    return t('audit.change', { before: formatValue(field, before), after: formatValue(field, after) });
  };

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={TARGET_ICONS[entry.target_type] ?? 'settings'} />}
        title={entry.target_name || translateName('audit.targets', entry.target_type)}
        subtitle={`${entry.actor.display_name} · ${formatTimestamp(entry.created_at)}`}
        trailing={<StatusPill label={t(`audit.actions.${entry.action}`)} tone={ACTION_TONES[entry.action]} />}
      />
      {entry.changes.length > 0 && (
        <View className="gap-1.5 border-t border-fill pt-3">
          {entry.changes.map((change) => (
            <View key={change.field} className="flex-row gap-3">
              <Text variant="caption" color="muted" className="w-1/3">
                {translateName('audit.fields', change.field)}
              </Text>
              <Text variant="label" className="flex-1">
                {describeChange(change)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
