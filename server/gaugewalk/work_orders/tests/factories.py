from datetime import timedelta

import factory
from django.utils import timezone

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.procedures.tests.factories import ProcedureFactory, StepFactory
from gaugewalk.work_orders.models import StepResult, WorkOrder


class WorkOrderFactory(ScopedFactory):
    """Takes `assignees=[user]`, and `procedure__steps=[...]` for the steps of its procedure."""

    class Meta:
        model = WorkOrder
        exclude = ("procedure",)
        skip_postgeneration_save = True

    number = factory.Sequence(lambda index: index + 1)
    procedure = create_related(ProcedureFactory)
    procedure_version = factory.SelfAttribute("procedure.current_version")
    created_by = factory.SelfAttribute("procedure_version.created_by")
    state = "assigned"
    due_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))

    @factory.post_generation
    def assignees(self, create, users):
        self.assignees.set(users or [])


class CompletedWorkOrderFactory(WorkOrderFactory):
    state = "completed"
    started_at = factory.LazyAttribute(lambda work_order: work_order.completed_at - timedelta(hours=1))
    completed_at = factory.LazyFunction(timezone.now)
    completed_by = create_related(UserFactory)


class StepResultFactory(ScopedFactory):
    class Meta:
        model = StepResult

    work_order = create_related(WorkOrderFactory)
    step = factory.SubFactory(StepFactory, version=factory.SelfAttribute("..work_order.procedure_version"))
    value = "6.2"
    recorded_by = create_related(UserFactory)
    recorded_at = factory.LazyFunction(timezone.now)
