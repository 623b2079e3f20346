"""Device letters, the middle part of a bill number."""

from collections.abc import Container, Iterator
from itertools import count, product
from string import ascii_uppercase

FIRST_LETTER = "O"


def generate_letters() -> Iterator[str]:
    """Yield O, then A to Z without O, then AA, AB and so on."""
    yield FIRST_LETTER
    for length in count(1):
        letters = ("".join(characters) for characters in product(ascii_uppercase, repeat=length))
        yield from (letter for letter in letters if letter != FIRST_LETTER)


def find_free_letter(used_letters: Container[str]) -> str:
    return next(letter for letter in generate_letters() if letter not in used_letters)
