import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModelViewer } from '@/components/models/model-viewer';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useReading } from '@/hooks/hmi/use-reading';
import { useWidget } from '@/hooks/hmi/use-widgets';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { useColors } from '@/hooks/use-colors';
import { useContentPadding } from '@/hooks/use-content-padding';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { buildAssetScene } from '@/lib/hmi/assets';
import { formatReading } from '@/lib/hmi/reading';
import { getWidgetTitle } from '@/lib/hmi/widgets';

type ModelWidget = Schemas['ModelWidget'];

export function WidgetModelScreen({ route }: StaticScreenProps<{ widgetId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useWidget(route.params.widgetId);

  return (
    <QueryScreen title={t('hmi.kinds.model3d')} query={query} skeleton={<DetailSkeleton />}>
      {(widget) => (
        <Screen title={widget ? getWidgetTitle(widget) : t('hmi.kinds.model3d')}>
          {widget?.kind === 'model3d' &&
            (widget.media ? (
              <UploadedModel widget={widget} media={widget.media} />
            ) : (
              <LiveModel widget={widget} />
            ))}
        </Screen>
      )}
    </QueryScreen>
  );
}

function UploadedModel({ widget, media }: { widget: ModelWidget; media: Schemas['Media'] }) {
  const { t } = useTranslation();
  const { uri, error, retry } = useMediaUri(media);

  return (
    <LiveModel widget={widget} uri={uri}>
      {!uri && (
        <Notice
          tone={error ? 'error' : 'neutral'}
          text={error ? getErrorMessage(error) : t('common.loading')}
        >
          {error && <Button isCompact variant="secondary" label={t('common.retry')} onPress={retry} />}
        </Notice>
      )}
    </LiveModel>
  );
}

function LiveModel({ widget, uri, children }: { widget: ModelWidget; uri?: string; children?: ReactNode }) {
  const reading = useReading(widget);
  const scene = buildAssetScene(widget, { reading, colors: useColors(), uri });

  return (
    <View className="flex-1 gap-3" style={useContentPadding()}>
      {children}
      <View className="flex-1 overflow-hidden rounded-card bg-card">
        <ModelViewer key={uri} scene={scene} label={getWidgetTitle(widget)} />
      </View>
      {widget.tag && (
        <View>
          <Text variant="display" color={reading.isLive ? 'foreground' : 'muted'} isCentered isNumeric>
            {formatReading(reading)}
          </Text>
          <Text color="muted" isCentered>
            {reading.note ?? widget.tag.name}
          </Text>
        </View>
      )}
    </View>
  );
}
