import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import type { Schemas } from '@/lib/api/types';
import { isolateLeftToRight } from '@/lib/numbers';
import { formatSampleValue, translateReason } from '@/lib/sources/formatting';

type NodeCardProps = {
  node: Schemas['BrowsedNode'];
  /** Shows the node id, for a list in which names repeat. */
  hasNodeId: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
};

export function NodeCard({ node, hasNodeId, isSelected, onToggle, onOpen }: NodeCardProps): ReactNode {
  const { t } = useTranslation();
  const nodeIdLine = hasNodeId ? `\n${isolateLeftToRight(node.node_id)}` : '';

  if (!node.data_type) {
    const reason = node.unsupported_reason && translateReason('sources.unsupported', node.unsupported_reason);
    return (
      <Card className="!py-3">
        <CardHeader
          leading={<IconTile icon={reason ? 'badSignal' : 'node'} />}
          title={node.name}
          subtitle={reason && reason + nodeIdLine}
          trailing={node.has_children && <Icon name="forward" size={18} color="muted" />}
          onPress={node.has_children ? onOpen : undefined}
        />
      </Card>
    );
  }
  const value = isolateLeftToRight(formatSampleValue(node));
  const description = (node.value === null ? t(`tags.dataTypes.${node.data_type}`) : value) + nodeIdLine;
  return node.tag_id ? (
    <Card className="!py-3">
      <CardHeader
        title={node.name}
        subtitle={description}
        trailing={<StatusPill label={t('sources.alreadyImported')} />}
      />
    </Card>
  ) : (
    <Card className="!py-2">
      <OptionRow
        isMultiple
        label={node.name}
        description={description}
        isSelected={isSelected}
        onPress={onToggle}
      />
    </Card>
  );
}
