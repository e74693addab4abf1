from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

from rest_framework.exceptions import ValidationError

from core.input_errors import InputError, read_input_file
from feed.parsing import omit_empty_values
from feed.road_file.features import (
    Feature,
    RoadFile,
    RoadFileError,
    list_input_errors,
    raise_input_errors,
)
from feed.road_file.geojson import parse_collection, parse_features
from feed.road_file.points_table import parse_points_table
from feed.road_file.serializers import HeaderSerializer

TABLE_SUFFIXES = {".csv", ".tsv", ".txt"}


def read_road_files(paths: Sequence[Path], header_overrides: Mapping[str, Any]) -> RoadFile:
    """Combine the features of GeoJSON files and CSV tables. The first GeoJSON has the header."""
    collections = []
    features: list[Feature] = []
    errors: list[InputError] = []
    for path in paths:
        content = read_input_file(path)
        if path.suffix.lower() in TABLE_SUFFIXES:
            file_features, file_errors = parse_points_table(content, file_name=path.name)
        else:
            collection = parse_collection(content, file_name=path.name)
            collections.append(collection)
            label_prefix = f"{path.name} " if len(paths) > 1 else ""
            file_features, file_errors = parse_features(collection, label_prefix=label_prefix)
        features += file_features
        errors += file_errors
    if not collections:
        raise RoadFileError("A CSV has only points. Name the road's GeoJSON file before it.")

    header = HeaderSerializer(data={**omit_empty_values(collections[0]), **header_overrides})
    header_errors = []
    if not header.is_valid():
        header_errors = list_input_errors("FeatureCollection", ValidationError(header.errors))
    raise_input_errors(header_errors + errors)
    return RoadFile(header.validated_data, features)
