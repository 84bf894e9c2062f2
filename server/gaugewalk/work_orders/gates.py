"""A gate is a step that later steps, and the completion, wait for."""

from datetime import datetime

from gaugewalk.procedures.models import Step
from gaugewalk.work_orders.models import WorkOrder
from gaugewalk.work_orders.selectors import get_effective_results


def find_closed_gate(work_order: WorkOrder, *, before_index: int, occurred_at: datetime) -> Step | None:
    """Return the first gate ahead of step `before_index` that is closed now and was at `occurred_at`.

    The earlier state admits offline work that preceded a colleague's failed check. The current state admits
    work from a phone whose clock is behind that of the phone that passed the gate.
    """
    gates = work_order.procedure_version.steps.filter(is_gate=True, index__lt=before_index)
    if not gates:
        return None
    results = [
        *get_effective_results(work_order).values(),
        *get_effective_results(work_order, until=occurred_at).values(),
    ]
    passed_step_ids = {result.step_id for result in results if not result.out_of_range}
    return next((gate for gate in gates if gate.id not in passed_step_ids), None)
