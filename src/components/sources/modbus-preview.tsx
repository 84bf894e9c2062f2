import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { useBrowsedNodes } from '@/hooks/sources/use-browsing';
import { useColors } from '@/hooks/use-colors';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ValidatedForm } from '@/hooks/use-validated-form';
import { getErrorMessage } from '@/lib/api/errors';
import { isolateLeftToRight } from '@/lib/numbers';
import { formatSampleValue } from '@/lib/sources/formatting';
import { buildModbusNodeId, BYTE_ORDERS, getBitCount, getModbusShape } from '@/lib/sources/modbus-address';
import type { AddressValues } from '@/lib/sources/tag-address';

const TYPING_DELAY_MS = 400;
// One register has no words to swap.
const SINGLE_WORD_ORDERS = ['ABCD', 'BADC'] as const;

/** The value that the form's settings decode right now, in each byte order. */
export function ModbusPreview({
  sourceId,
  form,
}: {
  sourceId: string;
  form: ValidatedForm<AddressValues>;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const nodeId = buildModbusNodeId({ ...form.values, byteOrder: 'ABCD' });
  const debouncedNodeId = useDebouncedValue(nodeId, TYPING_DELAY_MS);
  const query = useBrowsedNodes(sourceId, nodeId && nodeId === debouncedNodeId ? { node_id: nodeId } : null);
  const byteOrder = form.getFieldProps('byteOrder');
  const { isRegister } = getModbusShape(form.values);
  const isSingleWord = getBitCount(form.values.valueType) === 16;
  const selectedOrder = isSingleWord
    ? SINGLE_WORD_ORDERS[byteOrder.value.includes('BA') ? 1 : 0]
    : byteOrder.value;

  const formatValue = (order: string) => {
    const value = (query.error ? null : query.data?.find((node) => node.name === order)?.value) ?? null;
    return isolateLeftToRight(formatSampleValue({ value, unit: form.values.unit }));
  };

  return (
    <Card className="!gap-1">
      <CardHeader
        title={t('addresses.preview')}
        subtitle={isRegister ? t('addresses.previewHint') : null}
        trailing={
          query.isFetching ? (
            <ActivityIndicator aria-label={t('common.loading')} className="h-12 w-12" color={colors.muted} />
          ) : (
            <IconButton
              variant="fill"
              icon="refresh"
              label={t('addresses.readAgain')}
              isDisabled={!query.isEnabled}
              onPress={() => query.refetch()}
            />
          )
        }
      />
      {query.error && <Notice tone="warning" text={getErrorMessage(query.error)} />}
      {isRegister ? (
        <View role="radiogroup" aria-label={t('addresses.previewHint')}>
          {(isSingleWord ? SINGLE_WORD_ORDERS : BYTE_ORDERS).map((order) => (
            <OptionRow
              key={order}
              label={formatValue(order)}
              description={`${t(`addresses.orders.${order}`)} · ${isSingleWord ? order.slice(0, 2) : order}`}
              isSelected={order === selectedOrder}
              onPress={() => byteOrder.onChange(order)}
            />
          ))}
        </View>
      ) : (
        <Text variant="title">{formatValue('ABCD')}</Text>
      )}
    </Card>
  );
}
