import unicodedata
from collections.abc import Sequence

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from road.validation import FieldValues

TEMPERATURE_DECIMALS = 1


def clean_forecast(values: FieldValues, provinces: Sequence[str]) -> FieldValues:
    """Validate the temperature range, and spell the province as the road file does."""
    province_by_key = {_normalize_name(province): province for province in provinces}
    province = province_by_key.get(_normalize_name(values["province"]))
    if province is None:
        message = f"Expected one of {', '.join(provinces)}; received {values['province']!r}."
        raise ValidationError({"province": message})
    if values["min_c"] > values["max_c"]:
        raise ValidationError({"max_c": _("The maximum must not be lower than the minimum.")})
    return {
        **values,
        "province": province,
        "min_c": round(values["min_c"], TEMPERATURE_DECIMALS),
        "max_c": round(values["max_c"], TEMPERATURE_DECIMALS),
    }


def _normalize_name(name: str) -> str:
    return unicodedata.normalize("NFKC", name).casefold()
