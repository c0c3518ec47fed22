"""Build a regular expression from alternatives that refer to named groups of synonyms."""

import re
from collections.abc import Mapping, Sequence

# A group's name in angle brackets, such as <link>.
SYNONYM_REFERENCE = re.compile(r"<([a-z_]+)>")


def expand_pattern(pattern: str | Sequence[str], synonyms: Mapping[str, str]) -> str:
    """Join the alternatives of `pattern`, and replace each `<name>` with `synonyms[name]`."""

    def resolve_reference(reference: re.Match[str]) -> str:
        name = reference[1]
        if name not in synonyms:
            raise ValueError(f"pattern={pattern!r}: name={name!r} is not in synonyms")
        return f"({synonyms[name]})"

    alternatives = [pattern] if isinstance(pattern, str) else pattern
    return SYNONYM_REFERENCE.sub(resolve_reference, "|".join(alternatives))
