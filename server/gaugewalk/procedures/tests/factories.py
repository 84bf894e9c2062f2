import factory
from factory.django import DjangoModelFactory

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.procedures.models import Procedure, ProcedureVersion, Step
from gaugewalk.procedures.services import create_procedure

PRESSURE_STEP = {"type": "data", "text": "Read the pressure", "min": 0, "max": 10, "unit": "bar"}
PHOTO_STEP = {"type": "photo", "text": "Photograph the seal"}


class ProcedureFactory(ScopedFactory):
    """Creates version 1 from `steps`, a list of step fields. The default is no step."""

    class Meta:
        model = Procedure

    title = "Weekly pump check"
    actor = create_related(UserFactory, role="manager")
    steps = ()

    @classmethod
    def _create(cls, model_class, organization, **values):
        return create_procedure(**values)


class StepFactory(DjangoModelFactory):
    """Appends a step to `version`."""

    class Meta:
        model = Step
        skip_postgeneration_save = True

    index = factory.LazyAttribute(lambda step: step.version.steps.count())
    type = "data"
    text = "Read the pressure"

    @factory.post_generation
    def update_step_count(self, create, extracted):
        ProcedureVersion.objects.filter(id=self.version_id).update(step_count=self.version.steps.count())
