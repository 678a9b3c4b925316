"""Recognizes what a column holds from its heading."""

import re
import unicodedata
from dataclasses import dataclass
from enum import Enum, auto

from jobslip.customers.schemas import CustomerField

MAX_HEADING_LENGTH = 60


class Part(Enum):
    """What a column contributes to its field. Address parts are declared in output order."""

    DISPLAY_NAME = auto()
    FULL_NAME = auto()
    FIRST_NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    CONTACT = auto()

    HOUSE_NUMBER = auto()
    STREET = auto()
    STREET_SUFFIX = auto()
    EXTRA_LINE = auto()
    CITY = auto()
    REGION = auto()
    POSTAL_CODE = auto()
    COUNTRY = auto()
    FORMATTED_ADDRESS = auto()

    VALUE = auto()


@dataclass(frozen=True, eq=False)
class Column:
    index: int
    heading: str
    field: CustomerField
    part: Part = Part.VALUE
    # Among the phone numbers, e-mail addresses or addresses of a row, the lowest rank is primary.
    rank: int = 0
    # The columns of one address share a group.
    group: str = ""


# The patterns match a heading in lowercase, without accents, spaces or punctuation.
_OWNER = "(?:customer|client|cust|contact)"
_NAME_PATTERNS = {
    Part.DISPLAY_NAME: "(customer|client|cust)(s|(full|display)?name)?|(display|account)name"
    "|kunde(nname)?|cliente",
    Part.FULL_NAME: "(full)?names?|firstandlastname|nom|nombre|naam|nome",
    Part.FIRST_NAME: f"{_OWNER}?(first(name)?|givenname|forename|fname)|vorname|prenom|voornaam",
    Part.MIDDLE_NAME: "middle(name|initial)?|additionalname|mi",
    Part.LAST_NAME: f"{_OWNER}?(last(name)?|familyname|surname|lname)"
    "|nachname|nomdefamille|apellidos?|achternaam",
    Part.COMPANY: "(company|business|organi[sz]ation1?)(name)?|firma|societe|entreprise|empresa",
    Part.CONTACT: "(primary|main)?contact(name|person)?|ansprechpartner",
}
_KINDS = (
    f"(?:{_OWNER}|main|primary|mobile|cell|home|work|business|office|company|personal|other|alt"
    "|alternate|alternative|secondary|day|daytime|evening|car|billing|textmessageenabled)*"
)
_PHONE_PATTERN = re.compile(
    f"{_KINDS}(phone|telephone|tel|ph|mobile|mob|cell|landline|whatsapp|contact(?=n[ou])"
    f"|telefono?|telefoon|handy|mobil|movil|portable){_KINDS}"
    r"\d?(numbers?|nummer|num|nos?|nr|s|value)?\d?"
)
_EMAIL_PATTERN = re.compile(
    rf"{_KINDS}(e?mail|courriel|correo(electronico)?){_KINDS}\d?(add?ress(es|e)?|s|value|id)?\d?"
)
_NOTES_PATTERN = re.compile(
    f"({_OWNER}|internal)?(notes?|comments?|remarks?|memo|description)"
    "|notiz(en)?|bemerkung(en)?|notas?|remarques?"
)
# In order of preference: the place of work comes before the place that gets the invoice.
_ADDRESS_GROUP_PATTERNS = (
    "service|property|jobsite|site|job|shipping|shipto|ship|delivery",
    rf"{_OWNER}?|address\d",
    "home",
    "business|work|office|company",
    "billing|billto|bill|invoiceto|invoice|mailing|postal",
    "other",
)
_STREET = "(street|streetaddress|streetname|address|addr|line|addressline)"
_ADDRESS_PART_PATTERNS = {
    Part.HOUSE_NUMBER: "(house|street)(number|no)",
    Part.STREET: f"{_STREET}1?|fulladdress|adresse|anschrift|strasse|rue|direccion|calle|adres",
    Part.STREET_SUFFIX: "hausnummer|hausnr|huisnummer",
    Part.EXTRA_LINE: f"{_STREET}[2-5]|extendedaddress|(address)?pobox|apt|apartment|suite",
    Part.CITY: "(address)?(city|town|suburb){1,2}|ort|stadt|ville|ciudad|plaats",
    Part.REGION: "(address)?(state|province|region|county){1,2}|bundesland|provincia",
    Part.POSTAL_CODE: "(address)?(zip(code)?|post(al)?code){1,2}|plz|postleitzahl"
    "|codepostal|codigopostal",
    Part.COUNTRY: "(address)?country(region)?|land|pays|pais",
    Part.FORMATTED_ADDRESS: "formatted",
}
# QuickBooks Desktop numbers the lines of an address: "Bill to 1" to "Bill to 5".
_NUMBERED_LINE_PATTERN = re.compile(r"^((?:bill|ship|invoice)to)(\d?)$")
_ADDRESS_PATTERNS = [
    (re.compile(f"({group_pattern})(?:{part_pattern})"), part, rank)
    for part, part_pattern in _ADDRESS_PART_PATTERNS.items()
    for rank, group_pattern in enumerate(_ADDRESS_GROUP_PATTERNS)
]


def match_columns(headings: list[str]) -> list[Column]:
    """Return the recognized columns, in file order."""
    columns = (_match_column(index, heading.strip()) for index, heading in enumerate(headings))
    return [column for column in columns if column]


def _match_column(index: int, heading: str) -> Column | None:
    if not heading or len(heading) > MAX_HEADING_LENGTH:
        return None
    key = _normalize_heading(heading)
    for part, pattern in _NAME_PATTERNS.items():
        if re.fullmatch(pattern, key):
            return Column(index, heading, CustomerField.NAME, part)
    if _PHONE_PATTERN.fullmatch(key):
        return Column(index, heading, CustomerField.PHONE, rank=_rank_contact_column(key))
    if _EMAIL_PATTERN.fullmatch(key):
        return Column(index, heading, CustomerField.EMAIL, rank=_rank_contact_column(key))
    if _NOTES_PATTERN.fullmatch(key):
        return Column(index, heading, CustomerField.NOTES)
    key = _NUMBERED_LINE_PATTERN.sub(r"\1line\2", key)
    for address_pattern, part, rank in _ADDRESS_PATTERNS:
        if match := address_pattern.fullmatch(key):
            group = match[1] if match[1].startswith("address") else ""
            return Column(index, heading, CustomerField.ADDRESS, part, rank, group)
    return None


def _normalize_heading(heading: str) -> str:
    letters = unicodedata.normalize("NFKD", heading.casefold())
    key = "".join(filter(str.isalnum, letters))
    return key.removesuffix("required").removesuffix("optional")


def _rank_contact_column(key: str) -> int:
    if re.search("home|work|business|office|company|other|alt|second|evening|car|[2-9]", key):
        return 2
    return 1 if re.search("mob|cell|handy|movil|portable|whatsapp|text", key) else 0
