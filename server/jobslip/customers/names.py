"""Chooses a customer's name among the name columns of a row."""

from jobslip.customers.headings import Column, Part

_PERSON_PARTS = (Part.FIRST_NAME, Part.MIDDLE_NAME, Part.LAST_NAME)


def list_names(values: dict[Column, str]) -> list[tuple[str, str]]:
    """Return `(caption, name)` for each distinct name of a row, the customer's own name first."""
    if len(values) == 1:
        return [(column.heading, " ".join(value.split())) for column, value in values.items()]
    names_by_part: dict[Part, list[tuple[str, str]]] = {}
    for column, value in values.items():
        names_by_part.setdefault(column.part, []).append((column.heading, " ".join(value.split())))

    person_names = _join_person_name(names_by_part)
    candidates = [
        *names_by_part.get(Part.DISPLAY_NAME, []),
        *person_names,
        *names_by_part.get(Part.COMPANY, []),
        *names_by_part.get(Part.CONTACT, []),
    ]
    names: list[tuple[str, str]] = []
    known_words: set[str] = set()
    for caption, name in candidates:
        words = _split_words(name)
        if not words <= known_words:
            names.append((caption, name))
            known_words |= words
    return names


def _join_person_name(names_by_part: dict[Part, list[tuple[str, str]]]) -> list[tuple[str, str]]:
    full_names = names_by_part.get(Part.FULL_NAME, [])
    first, middle, last = (
        " ".join(name for _, name in names_by_part.get(part, [])) for part in _PERSON_PARTS
    )
    # Beside only "First name" or only "Surname", the column "Name" holds the other half.
    if full_names and bool(first) != bool(last):
        full_name = full_names[0][1]
        if not _split_words(first or last) <= _split_words(full_name):
            first, last, full_names = first or full_name, last or full_name, full_names[1:]
    joined_name = " ".join(filter(None, (first, middle, last)))
    return [*full_names, ("Contact", joined_name)] if joined_name else full_names


def _split_words(name: str) -> set[str]:
    return set(name.casefold().replace(",", " ").split())
