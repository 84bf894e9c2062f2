import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { isInsideBounds, type Point } from '@/lib/map/geometry';

import { FloorView, type FloorPin, type FloorViewProps } from './floor-view';
import { TargetPin } from './pins';

type PointPickerProps = Pick<FloorViewProps, 'site' | 'shapes' | 'focus' | 'hasScaleBar'> & {
  value: Point | null;
  onChange: (point: Point) => void;
  /** Shown for orientation, under the chosen point. */
  pins?: FloorPin[];
};

/** Fills its parent. A tap chooses a point on the floor. */
export function PointPicker({ value, onChange, pins = [], ...floorProps }: PointPickerProps): ReactNode {
  const { t } = useTranslation();
  const choosePoint = ({ x, y }: Point) => {
    const { bounds } = floorProps.site;
    if (bounds && isInsideBounds({ x, y }, bounds)) onChange({ x, y });
  };

  return (
    <View className="flex-1 overflow-hidden rounded-card">
      <FloorView
        {...floorProps}
        pins={value ? [...pins, { id: 'chosen', x: value.x, y: value.y, content: <TargetPin /> }] : pins}
        onPress={choosePoint}
        renderControls={(centre) => (
          <IconButton icon="location" label={t('map.pickCentre')} onPress={() => choosePoint(centre)} />
        )}
      />
    </View>
  );
}
