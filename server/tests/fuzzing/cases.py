"""Mixes what schemathesis generates with a request that succeeds. Wholly random input rarely passes validation."""

from urllib.parse import parse_qsl

from hypothesis import strategies
from schemathesis import GenerationMode


def build_case_strategy(operation, mode, *, entry, ids):
    """The first valid case is the entry's own request, because Hypothesis starts with the simplest choices."""

    @strategies.composite
    def draw_case(draw):
        case = draw(operation.as_strategy(generation_mode=mode))
        path, _, query = entry.build_url(ids).partition("?")
        _set_path_parameters(case, path)

        def mix_fields(valid_fields, generated_fields):
            # One invalid field already ends the request, so an invalid case keeps all that was generated.
            if mode is GenerationMode.NEGATIVE:
                return generated_fields
            kept_fields = {name: value for name, value in generated_fields.items() if draw(strategies.booleans())}
            return {**valid_fields, **kept_fields}

        case.query = mix_fields(dict(parse_qsl(query)), case.query or {})
        if entry.file_content is not None and isinstance(case.body, dict):
            case.body = mix_fields({"file": entry.file_content}, case.body)
        elif entry.body is not None and isinstance(case.body, dict):
            valid_body = entry.build_body(ids)
            id_fields = {name: value for name, value in valid_body.items() if value != entry.body[name]}
            case.body = {**mix_fields(valid_body, case.body), **id_fields}
        return case

    return draw_case()


def _set_path_parameters(case, path):
    """A generated id would end at a 404, before the route's logic."""
    for name, value in zip(case.path.split("/"), path.split("/"), strict=True):
        if name.startswith("{"):
            case.path_parameters[name.strip("{}")] = value
