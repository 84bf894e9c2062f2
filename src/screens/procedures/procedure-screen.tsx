import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrainingRecord } from '@/components/procedures/training-record';
import { AttachmentChips } from '@/components/runner/step-attachments';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Menu } from '@/components/ui/menu';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { StepRow } from '@/components/work/step-row';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useCurrentUser, useHasRole } from '@/hooks/session/use-current-user';
import { useDateFormat } from '@/hooks/use-date-format';
import { useCloseDetail } from '@/hooks/use-detail-pane';
import { useArchiveProcedure, useProcedure } from '@/hooks/work/use-procedures';
import type { Schemas } from '@/lib/api/types';
import { startTraining } from '@/lib/work/actions';
import type { Step } from '@/lib/work/queries';
import { describeRange, splitStepText } from '@/lib/work/steps';
import { confirmAction } from '@/stores/confirmation-store';

type ProcedureProps = { procedure: Schemas['Procedure'] };

export function ProcedureScreen({ route }: StaticScreenProps<{ procedureId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('procedures.procedure')}
      query={useProcedure(route.params.procedureId)}
      skeleton={<DetailSkeleton />}
    >
      {(procedure) => <ProcedureDetails procedure={procedure} />}
    </QueryScreen>
  );
}

function ProcedureDetails({ procedure }: ProcedureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const user = useCurrentUser();
  const isManagement = useHasRole(MANAGEMENT_ROLES);
  const start = useMutation({
    mutationFn: () => startTraining(procedure, user),
    onSuccess: (workOrderId) => navigation.navigate('Runner', { workOrderId }),
  });

  const footer = isManagement ? (
    <Button
      className="flex-1"
      icon="add"
      label={t('procedures.createWorkOrder')}
      onPress={() => navigation.navigate('WorkOrderEditor', { procedureId: procedure.id })}
    />
  ) : (
    procedure.is_training && (
      <Button
        className="flex-1"
        icon="play"
        label={t('procedures.startTraining')}
        isLoading={start.isPending}
        onPress={() => start.mutate()}
      />
    )
  );

  return (
    <Screen
      title={t('procedures.procedure')}
      actions={isManagement && <ProcedureMenu procedure={procedure} onStartTraining={() => start.mutate()} />}
      footer={footer}
    >
      <ScrollContent>
        <Card>
          <CardHeader
            leading={<IconTile icon={procedure.is_training ? 'training' : 'list'} />}
            title={procedure.title}
            subtitle={t('procedures.savedBy', {
              name: procedure.updated_by_name,
              time: formatTimestamp(procedure.updated_at),
            })}
            trailing={<StatusPill label={t('procedures.version', { version: procedure.version })} />}
          />
        </Card>
        <Section title={t('work.steps')}>
          <Menu>
            {procedure.steps.map((step, index) => (
              <StepPreview key={step.id} step={step} index={index} />
            ))}
          </Menu>
        </Section>
        {isManagement && procedure.is_training && <TrainingRecord procedure={procedure} />}
      </ScrollContent>
    </Screen>
  );
}

function StepPreview({ step, index }: { step: Step; index: number }) {
  const { t } = useTranslation();
  const { details } = splitStepText(step.text);
  const facts = [
    t(`procedures.stepTypes.${step.type}`),
    describeRange(step),
    step.type === 'data' && step.tag_id && t('verification.sensor.label'),
    step.is_gate && t('verification.gate.label'),
    !step.required && t('work.optional'),
  ];

  return (
    <StepRow step={step} index={index} caption={facts.filter(Boolean).join(' · ')}>
      {details ? <Text className="pb-3 ps-11">{details}</Text> : null}
      {step.attachments.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-3 ps-11">
          <AttachmentChips step={step} />
        </View>
      )}
    </StepRow>
  );
}

function ProcedureMenu({ procedure, onStartTraining }: ProcedureProps & { onStartTraining: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeDetail = useCloseDetail();
  const archiveProcedure = useArchiveProcedure();

  const confirmArchiving = async () => {
    const isConfirmed = await confirmAction({
      title: t('procedures.archiveTitle', { title: procedure.title }),
      body: t('procedures.archiveBody'),
      confirmLabel: t('procedures.archive'),
      isDestructive: true,
    });
    if (isConfirmed) archiveProcedure.mutate(procedure.id, { onSuccess: closeDetail });
  };

  return (
    <ActionSheetButton
      title={procedure.title}
      actions={[
        {
          icon: 'edit',
          label: t('common.edit'),
          onPress: () => navigation.navigate('ProcedureEditor', { procedureId: procedure.id }),
        },
        {
          icon: 'copy',
          label: t('procedures.duplicate'),
          onPress: () => navigation.navigate('ProcedureEditor', { copiedId: procedure.id }),
        },
        procedure.is_training && {
          icon: 'play',
          label: t('procedures.startTraining'),
          onPress: onStartTraining,
        },
        { icon: 'archive', label: t('procedures.archive'), isDestructive: true, onPress: confirmArchiving },
      ]}
    />
  );
}
