import json
from pathlib import Path

import pytest

from crewpin.scheduling.geofence import compute_distance_m, evaluate_geofence

CASES = json.loads((Path(__file__).parents[3] / "test" / "cases" / "geofence.json").read_text())


@pytest.mark.parametrize("case", CASES["geofence"], ids=lambda case: case["name"])
def test_fix_is_classified_as_in_the_cases_shared_with_the_app(case):
    status = evaluate_geofence(
        distance_m=case["distanceM"],
        accuracy_m=case["accuracyM"],
        radius_m=case["radiusM"],
        is_weak_gps_venue=case["weakGps"],
        is_mocked=case["isMocked"],
    )

    assert status == case["expected"]


@pytest.mark.parametrize("case", CASES["distance"], ids=lambda case: case["name"])
def test_distance_is_as_in_the_cases_shared_with_the_app(case):
    distance_m = compute_distance_m(case["from"]["lat"], case["from"]["lng"], case["to"]["lat"], case["to"]["lng"])

    assert distance_m == pytest.approx(case["expectedM"], abs=CASES["distanceToleranceM"])
