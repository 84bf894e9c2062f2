"""Small scans, and a reader for the grid that the API returns."""

import numpy as np

ROOM = {
    "wall_height": 3,
    "floor": [[0, 0], [10, 0], [10, 6], [0, 6]],
    "walls": [[[0, 0], [10, 0]], [[10, 0], [10, 6]], [[10, 6], [0, 6]], [[0, 6], [0, 0]]],
    "equipment": [{"min": [6, 3], "max": [8, 5], "height": 1.2}],
    "walk": [[1, 1], [9, 1]],
}


def build_rectangle(min_x, min_y, max_x, max_y):
    return [[min_x, min_y], [max_x, min_y], [max_x, max_y], [min_x, max_y]]


def build_horizontal_plane(*corners, z):
    return [[x, y, z] for x, y in build_rectangle(*corners)]


def read_grid_cell(grid, x, y):
    cells = np.repeat(grid["run_values"], grid["run_lengths"]).reshape(
        grid["row_count"], grid["column_count"]
    )
    return cells[int((y - grid["min_y"]) / grid["cell_size"]), int((x - grid["min_x"]) / grid["cell_size"])]
