"""Decides which rows are customers that the workspace or an earlier row already has.

A name alone does not identify a person, so a duplicate also shares a phone number, an e-mail
address or an address, unless one side has none of them.
"""

import re
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from jobslip.customers.cells import get_digits
from jobslip.customers.schemas import DuplicateRow, ImportedCustomer

# The trailing digits are the same in the national and the international form of a number.
COMPARED_PHONE_DIGITS = 8
_IGNORED_CHARACTERS = re.compile(r"[\s.,'’-]+")


class Identity(NamedTuple):
    """The normalized values that are compared. A missing one is an empty string."""

    name: str
    phone: str
    email: str
    address: str

    def list_keys(self) -> list[tuple[str, str]]:
        return [(self.name, detail) for detail in (self.phone, self.email, self.address) if detail]


def build_identity(
    name: str, phone: str | None, email: str | None, address: str | None
) -> Identity:
    return Identity(
        _normalize_text(name) or name,
        get_digits(phone or "")[-COMPARED_PHONE_DIGITS:],
        (email or "").casefold(),
        _normalize_text(address or ""),
    )


def _normalize_text(text: str) -> str:
    return _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", text).casefold())


class _StoredIndex:
    def __init__(self, identities: Iterable[Identity]) -> None:
        self._keys: set[tuple[str, str]] = set()
        self._names: set[str] = set()
        self._name_only_counts: Counter[str] = Counter()
        for identity in identities:
            self._names.add(identity.name)
            if keys := identity.list_keys():
                self._keys.update(keys)
            else:
                self._name_only_counts[identity.name] += 1

    def claim_match(self, identity: Identity) -> bool:
        """A stored customer that has only a name matches one row, not all of its namesakes."""
        keys = identity.list_keys()
        if not keys:
            return identity.name in self._names
        if not self._keys.isdisjoint(keys):
            return True
        self._name_only_counts[identity.name] -= 1
        return self._name_only_counts[identity.name] >= 0


class _FileIndex:
    """Rows with different addresses stay apart: they are the sites of one business."""

    def __init__(self) -> None:
        self._rows_by_name: dict[str, int] = {}
        self._rows_by_key: defaultdict[tuple[str, str], dict[str, int]] = defaultdict(dict)

    def find_row_number(self, identity: Identity) -> int | None:
        keys = identity.list_keys()
        if not keys:
            return self._rows_by_name.get(identity.name)
        for key in keys:
            rows_by_address = self._rows_by_key[key]
            if rows_by_address and not identity.address:
                return next(iter(rows_by_address.values()))
            if identity.address in rows_by_address:
                return rows_by_address[identity.address]
        return None

    def add_row(self, identity: Identity, row_number: int) -> None:
        self._rows_by_name.setdefault(identity.name, row_number)
        for key in identity.list_keys():
            self._rows_by_key[key].setdefault(identity.address, row_number)


def separate_duplicates(
    customers: list[ImportedCustomer], stored_identities: Iterable[Identity]
) -> tuple[list[ImportedCustomer], list[DuplicateRow]]:
    """Return the new customers and the duplicates."""
    stored_index, file_index = _StoredIndex(stored_identities), _FileIndex()
    new_customers, duplicates = [], []
    for customer in customers:
        identity = build_identity(customer.name, customer.phone, customer.email, customer.address)
        first_row_number = file_index.find_row_number(identity)
        if first_row_number is None:
            file_index.add_row(identity, customer.row_number)
            if not stored_index.claim_match(identity):
                new_customers.append(customer)
                continue
        duplicates.append(
            DuplicateRow(
                row_number=customer.row_number,
                name=customer.name,
                first_row_number=first_row_number,
            )
        )
    return new_customers, duplicates
