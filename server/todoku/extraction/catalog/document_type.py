"""The schema of a catalog entry."""

from pydantic import BaseModel, ConfigDict

from todoku.extraction.result import AmountKind, Category, DeadlineKind


class DocumentType(BaseModel):
    """One kind of mail, with what field selection may assume about it."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    id: str
    category: Category
    deadline_kind: DeadlineKind = DeadlineKind.NONE
    """What the reader usually has to do. The page overrides it."""
    amount_kind: AmountKind = AmountKind.NONE
    """How money usually moves. `none` means that printed sums are normally not payments."""
    expects_deadline: bool = False
    """A missing deadline is a doubt, unless the amount is debited, refunded or already paid."""
    expects_amount: bool = False
    """A missing amount is a doubt."""
    is_information_only: bool = False
    """The type normally asks nothing of the reader."""
    is_broad: bool = False
    """A fallback such as a general invoice, whose usual kinds are weak evidence."""
    is_urgent: bool = False
