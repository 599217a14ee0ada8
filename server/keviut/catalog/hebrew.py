"""Hebrew numerals, and the spelling-independent form of a title."""

import unicodedata
from functools import lru_cache

import regex

MAX_NUMBER = 1999
LETTER_VALUES = dict(
    zip(
        "אבגדהוזחטיכלמנסעפצקרשת",
        [*range(1, 10), *range(10, 100, 10), 100, 200, 300, 400],
        strict=True,
    )
)
FINAL_LETTER_FORMS = str.maketrans("ךםןףץ", "כמנפצ")
IGNORED_CHARACTERS = regex.compile(r"[\p{Mark}\p{Format}'\"`׳״‘’“”]")
WORD = regex.compile(r"[0-9]+|[א-ת]+|[^\W\d_א-ת]+")


@lru_cache(maxsize=MAX_NUMBER)
def spell_number(number: int) -> str:
    letters = ""
    for letter, value in reversed(LETTER_VALUES.items()):
        count, number = divmod(number, value)
        letters += letter * count
    # The regular spellings of 15 and 16 are divine names.
    return letters.replace("יה", "טו").replace("יו", "טז")


def format_hebrew_numeral(number: int) -> str:
    letters = spell_number(number)
    return f"{letters}׳" if len(letters) == 1 else f"{letters[:-1]}״{letters[-1]}"


def split_words(text: str) -> list[str]:
    """Return the words and digit runs of `text`, without case, niqqud, quotes or final forms."""
    plain_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text)).casefold()
    return WORD.findall(plain_text.translate(FINAL_LETTER_FORMS))


def parse_number(word: str) -> int | None:
    """Parse one result of `split_words`: digits, or a numeral's letters in any order."""
    if word.isdecimal():
        return int(word)
    number = sum(LETTER_VALUES.get(letter, 0) for letter in word)
    # Every Hebrew word has a sum, so the letters must also be those of that number's numeral.
    return number if sorted(word) == sorted(spell_number(number)) else None
