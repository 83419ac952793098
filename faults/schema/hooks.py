"""Schemathesis hooks that take generated requests past the lookup of their ids."""

import json
import os
import random
import re

import schemathesis

# Lists of existing ids and tokens, by the path segment before them or by field name.
REAL_VALUES = json.loads(os.environ["FONDMAP_REAL_VALUES"])
REAL_VALUE_PROBABILITY = 0.8
EXTREME_VALUE_PROBABILITY = 0.08
EXTREME_NUMBERS = [0, -1, 2**31 - 1, 2**31, 2**63 - 1, -(2**63), 2**64, 1e308, -1e308, 5e-324]
EXTREME_STRINGS = ["\0", "Porto\0", "' & | ! :* \\", "\u202e\ufdfa" * 40, "x" * 5000]

generator = random.Random(1)


def replace_values(value, name):
    if isinstance(value, dict):
        return {key: replace_values(item, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_values(item, name) for item in value]
    if name in REAL_VALUES and generator.random() < REAL_VALUE_PROBABILITY:
        return generator.choice(REAL_VALUES[name])
    if generator.random() < EXTREME_VALUE_PROBABILITY:
        if type(value) in (int, float):
            return generator.choice(EXTREME_NUMBERS)
        if type(value) is str:
            return generator.choice(EXTREME_STRINGS)
    return value


@schemathesis.hook
def before_call(context, case, kwargs):
    for segment, name in re.findall(r"([\w-]+)/\{(\w+)\}", case.operation.path):
        if segment in REAL_VALUES and generator.random() < REAL_VALUE_PROBABILITY:
            case.path_parameters[name] = generator.choice(REAL_VALUES[segment])
    case.query = replace_values(case.query, None)
    if case.media_type == "application/json":
        case.body = replace_values(case.body, None)
