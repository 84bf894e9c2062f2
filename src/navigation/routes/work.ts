import { ProcedureEditorScreen } from '@/screens/procedures/procedure-editor-screen';
import { ProcedureScreen } from '@/screens/procedures/procedure-screen';
import { StepEditorScreen } from '@/screens/procedures/step-editor-screen';
import { SyncScreen } from '@/screens/sync/sync-screen';
import { RunnerScreen } from '@/screens/work/runner-screen';
import { TimeCorrectionScreen } from '@/screens/work/time-correction-screen';
import { WorkOrderEditorScreen } from '@/screens/work/work-order-editor-screen';
import { WorkOrderScreen } from '@/screens/work/work-order-screen';

export const workRoutes = {
  WorkOrder: { screen: WorkOrderScreen, linking: 'work-orders/:workOrderId' },
  Runner: { screen: RunnerScreen, linking: 'work-orders/:workOrderId/run' },
  TimeCorrection: { screen: TimeCorrectionScreen, linking: 'work-orders/:workOrderId/times' },
  WorkOrderEditor: { screen: WorkOrderEditorScreen, linking: 'work-order-editor/:workOrderId?' },
  Procedure: { screen: ProcedureScreen, linking: 'procedures/:procedureId' },
  ProcedureEditor: { screen: ProcedureEditorScreen, linking: 'procedure-editor/:procedureId?' },
  StepEditor: { screen: StepEditorScreen, linking: 'step-editor' },
  Sync: { screen: SyncScreen, linking: 'sync' },
};
