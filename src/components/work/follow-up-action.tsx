import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES, RESPONDER_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { raiseFollowUp } from '@/lib/work/actions';
import type { Step, WorkOrder } from '@/lib/work/queries';
import { hasQueuedFollowUp, type StepEntry } from '@/lib/work/queued-changes';
import { useQueueStore } from '@/stores/queue-store';

type FollowUpActionProps = { workOrder: WorkOrder; step: Step; entry: StepEntry };

/** Offers a follow-up order for the out-of-range `entry`, or shows the one that its step has. */
export function FollowUpAction({ workOrder, step, entry }: FollowUpActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isResponder = useHasRole(RESPONDER_ROLES);
  const isManagement = useHasRole(MANAGEMENT_ROLES);
  const isQueued = useQueueStore((state) => hasQueuedFollowUp(workOrder.id, step.id, state.items));
  const raise = useMutation({ mutationFn: () => raiseFollowUp(workOrder, step, entry) });
  const followUp = workOrder.follow_ups.find(({ step_id }) => step_id === step.id);
  const buttonProps = { isCompact: true, variant: 'secondary', icon: 'wrench' } as const;

  if (!isResponder || workOrder.is_training_run) return null;
  if (followUp && (isManagement || followUp.state !== 'draft')) {
    return (
      <Button
        {...buttonProps}
        label={t('verification.followUp.raised', { reference: followUp.reference })}
        onPress={() => navigation.navigate('WorkOrder', { workOrderId: followUp.id })}
      />
    );
  }
  if (followUp || isQueued) {
    return (
      <Text role="status" variant="label" color="muted">
        {followUp
          ? t('verification.followUp.draft', { reference: followUp.reference })
          : t('verification.followUp.queued')}
      </Text>
    );
  }
  return (
    <Button
      {...buttonProps}
      label={t('verification.followUp.raise')}
      isLoading={raise.isPending}
      onPress={() => raise.mutate()}
    />
  );
}
