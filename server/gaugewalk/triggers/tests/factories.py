from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.alarms.tests.factories import AlarmFactory
from gaugewalk.procedures.tests.factories import ProcedureFactory
from gaugewalk.triggers.models import WorkOrderTrigger


class WorkOrderTriggerFactory(ScopedFactory):
    class Meta:
        model = WorkOrderTrigger

    alarm = create_related(AlarmFactory)
    procedure = create_related(ProcedureFactory)
    created_by = create_related(UserFactory)
