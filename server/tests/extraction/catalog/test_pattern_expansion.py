import pytest

from todoku.extraction.catalog.pattern_expansion import expand_pattern


def test_alternatives_are_joined():
    assert expand_pattern(["ATM", "QR"], {}) == "ATM|QR"


def test_reference_becomes_a_group_of_its_synonyms():
    assert expand_pattern("<link>から", {"link": "QR|URL"}) == "(QR|URL)から"


def test_unknown_reference_is_reported_by_name():
    with pytest.raises(ValueError, match="name='link' is not in synonyms"):
        expand_pattern("<link>から", {})
