"""The schema of a catalog entry."""

from enum import StrEnum
from functools import cache
from typing import Annotated, Self

from pydantic import BeforeValidator, Field, model_validator

from todoku.extraction.catalog.keywords import Keywords
from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.catalog.template import Template
from todoku.extraction.data_files import DataModel, load_data_file
from todoku.extraction.japanese.wording import Wording
from todoku.extraction.result import (
    AmountKind,
    Category,
    DeadlineKind,
    NonEmptyText,
    ServiceDeskPhrase,
)


@cache
def load_phrases() -> dict[str, ServiceDeskPhrase]:
    return load_data_file(CATALOG_DATA_DIRECTORY / "phrases.yaml", dict[str, ServiceDeskPhrase])


def get_phrase(name: str) -> ServiceDeskPhrase:
    if name not in load_phrases():
        raise ValueError(f"phrase {name!r} is not in phrases.yaml")
    return load_phrases()[name]


NamedPhrase = Annotated[ServiceDeskPhrase, BeforeValidator(get_phrase)]


class Trait(StrEnum):
    """A condition that a type sets, to adjust the text that all types share."""

    OPTIONAL = "optional"
    """The letter is an offer, so its steps start with "If you are interested"."""
    OWN_PAYMENT_STEPS = "own_payment_steps"
    HIDDEN_PHONE = "hidden_phone"
    OVERDUE = "overdue"
    """A printed warning of seizure is a real prospect, not small print."""
    NUMBERED_INSTALLMENTS = "numbered_installments"
    """第2期 is the second installment of a yearly sum, not a billing cycle."""
    PACKING_LIST = "packing_list"
    """The listed items are for the day itself, not to be sent with the form."""
    TITLE_GLOSS = "title_gloss"
    """The summary glosses the printed title, because the type alone says too little."""


class MatchRule(DataModel):
    """The printed words that identify a type."""

    title: Keywords = Field(default_factory=dict)
    """One of these must be in a heading."""
    labels: Keywords = Field(default_factory=dict)
    """Three of these, anywhere, stand in for the title. For slips that have none."""
    statements: Keywords = Field(default_factory=dict)
    """One of these, anywhere, stands in for the title. For letters whose title is vague."""
    overriding_statement: Wording | None = None
    """A sentence that matches outranks the title of any other type."""
    subject: Keywords = Field(default_factory=dict)
    """If given, the letter must also be about one of these."""
    min_subject_evidence: float = 0.3
    """A label or opening sentence gives 0.3, a later sentence 0.15, and the title 1."""
    text: Keywords = Field(default_factory=dict)
    """If given, one of these must also be printed somewhere."""
    not_in_title: Keywords = Field(default_factory=dict)
    not_in_text: Keywords = Field(default_factory=dict)
    excluding_statements: tuple[Wording, ...] = ()
    """A sentence that matches one of these rules the type out."""
    is_last_resort: bool = False
    """The rule identifies only the sender, so it yields to other broad types."""


class DocumentType(DataModel):
    """One kind of mail: how to recognize it, what to assume about it and what to say."""

    id: str = Field(pattern=r"^[a-z][a-z0-9_]*$")
    category: Category
    match: MatchRule
    quotes_other_letters: bool = False
    """Its dates and sums are examples, such as those of the scam that a leaflet warns about."""
    cancels_charge: bool = False
    """Its dates and sums are those of a bill that no longer applies."""
    is_broad: bool = False
    """A fallback such as a general invoice, whose usual kinds are weak evidence."""
    is_scam: bool = False
    """Chosen only for a letter that scam detection has flagged."""
    is_urgent: bool = False
    is_information_only: bool = False
    """The type normally asks nothing of the reader."""
    has_variable_category: bool = False
    """The letter's subject decides the category, and `category` is the default."""

    deadline_kind: DeadlineKind = DeadlineKind.NONE
    """What the reader usually has to do. The page overrides it."""
    amount_kind: AmountKind = AmountKind.NONE
    """How money usually moves. `none` means that printed sums are normally not payments."""
    expects_deadline: bool = False
    """A missing deadline is a doubt, unless the amount is debited, refunded or already paid."""
    expects_amount: bool = False
    """A missing amount is a doubt."""

    title: NonEmptyText
    summary: tuple[Template, ...] = Field(min_length=1)
    steps: tuple[Template, ...] = ()
    """Shown before the shared steps on how to pay, where to go and what to bring."""
    closing_steps: tuple[Template, ...] = ()
    """Shown after the shared steps."""
    traits: frozenset[Trait] = frozenset()
    guides: tuple[str, ...] = ()
    phrase: NamedPhrase
    terms: dict[NonEmptyText, NonEmptyText] = Field(default_factory=dict)
    """Printed terms, each with why it matters in this type. They also support a match."""

    @model_validator(mode="after")
    def _require_keywords(self) -> Self:
        if not (self.match.title or self.match.labels or self.is_scam):
            raise ValueError(f"id={self.id}: match needs title or labels")
        return self
