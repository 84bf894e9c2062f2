import math

import pytest

from gaugewalk.media.tests.factories import build_glb


def test_upload_reports_the_bounding_box(upload_file):
    media = upload_file("model", build_glb(maximum=(25, 79, 155))).json()

    assert (media["model_size"], media["model_center"]) == ([25, 79, 155], [12.5, 39.5, 77.5])


def test_bounding_box_follows_nested_transforms(upload_file):
    quarter_turn_about_z = [0, 0, math.sqrt(0.5), math.sqrt(0.5)]
    nodes = [
        {"children": [1], "rotation": quarter_turn_about_z, "translation": [10, 0, 0]},
        {"mesh": 0, "scale": [2, 1, 1]},
    ]

    media = upload_file("model", build_glb(maximum=(1, 3, 5), nodes=nodes)).json()

    assert media["model_size"] == pytest.approx([3, 2, 5])
    assert media["model_center"] == pytest.approx([8.5, 1, 2.5])


@pytest.mark.parametrize(
    "content",
    [
        build_glb()[:-10],
        build_glb(nodes=[{}]),
        build_glb(nodes=[{"mesh": 0, "children": [0]}]),
        build_glb(maximum=(math.nan, 1, 1)),
    ],
    ids=["truncated", "no mesh", "cycle", "not finite"],
)
def test_broken_model_is_refused(upload_file, content):
    assert upload_file("model", content).json()["code"] == "unsupported_file"


def test_model_with_a_separate_texture_is_refused(upload_file):
    response = upload_file("model", build_glb(images=[{"uri": "texture.png"}]))

    assert response.json()["code"] == "model_not_self_contained"
