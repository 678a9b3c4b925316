"""A page of changed rows, and its JSON as a pull response or a frame."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field, replace
from uuid import UUID

from jobslip.clock import get_unix_ms
from jobslip.enums import EntityName

MAX_PAGE_BYTES = 4 * 1024 * 1024


@dataclass(frozen=True)
class Page:
    """The rows with `since < version <= cursor`."""

    since: int
    cursor: int
    latest_version: int
    restore_generation: int
    # The users who may receive the rows: the active members in the same snapshot.
    user_ids: Collection[UUID | None] = ()
    # Each fragment is the JSON of one or more rows, with commas between them.
    fragments_by_entity: dict[EntityName, list[bytes]] = field(default_factory=dict)
    byte_count: int = 0

    @property
    def has_more(self) -> bool:
        return self.cursor < self.latest_version

    def serialize_response(self) -> bytes:
        """Serialize as a `PullResponse`."""
        return self._serialize_object(leading_members="")

    def serialize_frame(self) -> str:
        """Serialize as a `StreamFrame`."""
        return self._serialize_object(leading_members=f'"since":{self.since},').decode()

    def _serialize_object(self, *, leading_members: str) -> bytes:
        head = (
            f'{{{leading_members}"cursor":{self.cursor},"latestVersion":{self.latest_version},'
            f'"hasMore":{"true" if self.has_more else "false"},'
            f'"restoreGeneration":{self.restore_generation},"serverTime":{get_unix_ms()},'
            '"changes":{'
        )
        # Joined once, because each copy of a full page takes longer than the rest of this method.
        pieces = [head.encode()]
        separator = ""
        for entity in EntityName:
            if fragments := self.fragments_by_entity.get(entity):
                pieces += (f'{separator}"{entity}":['.encode(), fragments[0])
                for fragment in fragments[1:]:
                    pieces += (b",", fragment)
                pieces.append(b"]")
                separator = ","
        return b"".join([*pieces, b"}}"])


def join_pages(first_page: Page, later_pages: Sequence[Page | None]) -> Page:
    """Extend `first_page` for as long as the result equals a page read from one snapshot.

    Every write raises `latest_version`, so reads with the same value saw the same rows.
    """
    page = first_page
    for next_page in later_pages:
        if (
            next_page is None
            or next_page.latest_version != page.latest_version
            or next_page.since != page.cursor
            or page.byte_count + next_page.byte_count > MAX_PAGE_BYTES
        ):
            break
        fragments, next_fragments = page.fragments_by_entity, next_page.fragments_by_entity
        page = replace(
            page,
            cursor=next_page.cursor,
            fragments_by_entity={
                entity: fragments.get(entity, []) + next_fragments.get(entity, [])
                for entity in fragments | next_fragments
            },
            byte_count=page.byte_count + next_page.byte_count,
        )
    return page
