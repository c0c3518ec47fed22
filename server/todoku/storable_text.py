"""Cleans request text of the characters that JSON can carry and PostgreSQL cannot store."""

import re

from pydantic import BeforeValidator

# A lone surrogate is what remains of an emoji that a length limit has cut in half.
NUL_OR_LONE_SURROGATE = re.compile(r"[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    return NUL_OR_LONE_SURROGATE.sub("", value) if isinstance(value, str) else value


StorableText = BeforeValidator(remove_unstorable_characters)
