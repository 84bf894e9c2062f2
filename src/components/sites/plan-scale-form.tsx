import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import type { Floor } from '@/components/map/floor-view';
import { MapFormScreen } from '@/components/map/map-form-screen';
import { NumberPin } from '@/components/map/pins';
import { PointPicker } from '@/components/map/point-picker';
import { TextField } from '@/components/ui/text-field';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { decimalText, requiredText } from '@/lib/form-schemas';
import { getDistance, type Point } from '@/lib/map/geometry';

const scaleSchema = z.object({
  name: requiredText,
  ends: z
    .custom<Point[]>()
    .transform(([start, end]) => (start && end ? getDistance(start, end) : 0))
    .pipe(z.number().positive('scale_points_required')),
  // Named for the field that the server derives from it, so that its refusal appears here.
  plan_width_m: decimalText.pipe(z.number().positive('min_value')),
});

type PlanScaleFormProps = {
  floor: Floor;
  submitLabel: string;
  onSubmit: (values: { name: string; plan_width_m: number }) => Promise<void>;
};

/** Finds a plan's real width from two points on it and the distance between them. */
export function PlanScaleForm({ floor, submitLabel, onSubmit }: PlanScaleFormProps): ReactNode {
  const { t } = useTranslation();
  const shownWidth = floor.bounds ? floor.bounds.max_x - floor.bounds.min_x : 0;
  const form = useValidatedForm({
    schema: scaleSchema,
    defaultValues: { name: floor.name, ends: [] as Point[], plan_width_m: '' },
    onSubmit: ({ name, ends: shownLength, plan_width_m: realLength }) =>
      onSubmit({ name, plan_width_m: (shownWidth * realLength) / shownLength }),
  });
  const { value: ends, onChange: setEnds, error } = form.getFieldProps('ends');

  return (
    <MapFormScreen
      title={t('sites.plan.setScale')}
      form={form}
      submitLabel={submitLabel}
      hint={t('sites.plan.hint')}
      error={error}
      fields={
        <View className="flex-row gap-3">
          <View className="flex-[3]">
            <TextField
              label={t('common.name')}
              placeholder={t('sites.namePlaceholder')}
              {...form.getFieldProps('name')}
            />
          </View>
          <View className="flex-[2]">
            <TextField
              kind="decimal"
              label={t('sites.plan.distance')}
              suffix={t('sites.metres')}
              {...form.getFieldProps('plan_width_m')}
            />
          </View>
        </View>
      }
    >
      <PointPicker
        site={floor}
        hasScaleBar={false}
        value={null}
        onChange={(point) => setEnds(ends.length === 1 ? [...ends, point] : [point])}
        shapes={ends.length === 2 ? [{ id: 'length', kind: 'line', points: ends }] : []}
        pins={ends.map((end, index) => ({
          ...end,
          id: String(index),
          content: <NumberPin value={index + 1} size={24} />,
        }))}
      />
    </MapFormScreen>
  );
}
