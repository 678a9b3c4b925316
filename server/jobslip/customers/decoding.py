"""Turns the bytes of a text file into text."""

import charset_normalizer

from jobslip.customers.errors import InvalidFileError

_UNICODE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_32"]
# Excel saves plain "CSV" in the Windows code page of its user's language. A list of names is too
# little text to tell code pages apart ("Muñoz" is also a valid "Muńoz"), so only one is allowed.
_DEFAULT_CODE_PAGE = "cp1252"
_CODE_PAGES_BY_LANGUAGE = {
    **dict.fromkeys(["bs", "cs", "hr", "hu", "pl", "ro", "sk", "sl", "sq"], "cp1250"),
    **dict.fromkeys(["be", "bg", "mk", "ru", "sr", "uk"], "cp1251"),
    **dict.fromkeys(["et", "lt", "lv"], "cp1257"),
    "el": "cp1253",
    "tr": "cp1254",
    "he": "cp1255",
    "ar": "cp1256",
    "ja": "cp932",
    "ko": "cp949",
    "zh": "gb18030",
}


def decode_text(content: bytes, locale: str) -> tuple[str, bool]:
    """Return the text, and whether it was read with the code page that `locale` suggests."""
    code_page = _CODE_PAGES_BY_LANGUAGE.get(locale.partition("-")[0], _DEFAULT_CODE_PAGE)
    encodings = [*_UNICODE_ENCODINGS, code_page]
    match = charset_normalizer.from_bytes(content, cp_isolation=encodings).best()
    if match is None:
        raise InvalidFileError(
            "This file can’t be read as a list. Save it as “CSV UTF-8” or as an Excel workbook "
            "(.xlsx) and choose it again."
        )
    return str(match), match.encoding == code_page
