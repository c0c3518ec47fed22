"""The text of a reminder. It shows on a locked phone, so it leaves out the amount."""

from datetime import date

from todoku.extraction.result import AmountKind, DeadlineKind

ACTION_BY_DEADLINE_KIND = {
    DeadlineKind.PAY: "Pay",
    DeadlineKind.REPLY: "Reply",
    DeadlineKind.SUBMIT: "Submit",
    DeadlineKind.VISIT: "Visit",
    DeadlineKind.NONE: "Act",
}


def choose_action(deadline_kind: DeadlineKind, amount_kind: AmountKind) -> str:
    # "Pay" beside a debited, paid or refunded amount would invite a second payment.
    if deadline_kind is DeadlineKind.PAY and amount_kind not in (AmountKind.DUE, AmountKind.NONE):
        return "Check"
    return ACTION_BY_DEADLINE_KIND[deadline_kind]


def describe_deadline(action: str, deadline: date, today: date) -> str:
    day_and_month = f"{deadline.day} {deadline:%B}"
    days_left = (deadline - today).days
    if days_left < 0:
        return f"This was due on {day_and_month}."
    if days_left == 0:
        return f"{action} today, {day_and_month}."
    if days_left == 1:
        return f"{action} by tomorrow, {day_and_month}."
    return f"{action} by {day_and_month}, in {days_left} days."
