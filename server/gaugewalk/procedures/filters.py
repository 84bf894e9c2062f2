from django_filters import rest_framework as filters


class ProcedureFilter(filters.FilterSet):
    q = filters.CharFilter(field_name="title", lookup_expr="icontains")
    is_training = filters.BooleanFilter()
