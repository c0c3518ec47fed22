"""The text of a reminder. It shows on a locked phone, so it leaves out the amount."""

from datetime import date

from todoku.extraction.result import DeadlineKind

ACTION_BY_DEADLINE_KIND = {
    DeadlineKind.PAY: "Pay",
    DeadlineKind.REPLY: "Reply",
    DeadlineKind.SUBMIT: "Submit",
    DeadlineKind.VISIT: "Visit",
    DeadlineKind.NONE: "Due",
}


def describe_deadline(deadline: date, deadline_kind: DeadlineKind, today: date) -> str:
    action = ACTION_BY_DEADLINE_KIND[deadline_kind]
    day_and_month = f"{deadline.day} {deadline:%B}"
    days_left = (deadline - today).days
    if days_left < 0:
        return f"This was due on {day_and_month}."
    if days_left == 0:
        return f"{action} today, {day_and_month}."
    if days_left == 1:
        return f"{action} by tomorrow, {day_and_month}."
    return f"{action} by {day_and_month}, in {days_left} days."
