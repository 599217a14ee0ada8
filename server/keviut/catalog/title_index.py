"""Finding the titles of a book's units in the words of a file or directory name."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import lru_cache
from typing import NamedTuple

from keviut.catalog.hebrew import split_words
from keviut.catalog.tree import Node

MAX_TITLE_WORD_COUNT = 12
MIN_LOOSE_KEY_LENGTH = 3
GENERIC_WORDS = frozenset(
    split_words(
        "מסכת מס׳ הלכות הל׳ ספר סדר פרשת "
        "masechet masekhet maseches tractate hilchot hilkhot sefer seder parashat parshat the"
    )
)
# Applied in order. They make Berakhot, Brachot and Berachos equal, and likewise נידה and נדה.
SPELLING_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ch|kh", "h"),
        ("tz|ts", "z"),
        ("[cq]", "k"),
        ("th$|s$", "t"),
        ("(?<=[aeiou])h$", ""),
        (r"([a-z])\1", r"\1"),
        ("(?<=.)[aeiouyוי]", ""),
        ("^[aeiou]", "a"),
    ]
]


class TitleMatch(NamedTuple):
    """`nodes` all have the title, which ends before the word at `end_index`."""

    nodes: frozenset[Node]
    # The leaves in the subtrees of `nodes`.
    leaves: frozenset[Node]
    end_index: int


@lru_cache(maxsize=256)  # Consecutive files repeat their directories' names.
def split_significant_words(text: str) -> tuple[str, ...]:
    words = split_words(text)
    return tuple(word.lstrip("0") or "0" for word in words if word not in GENERIC_WORDS)


def create_exact_key(words: Sequence[str]) -> str:
    """Word boundaries count only around numbers: BavaKamma is Bava Kamma, but 183 is not 1-83."""
    return "".join(f" {word} " if word.isdecimal() else word for word in words)


def create_loose_key(words: Sequence[str]) -> str:
    key = create_exact_key(words)
    for pattern, replacement in SPELLING_RULES:
        key = pattern.sub(replacement, key)
    return key


def iterate_titles(node: Node) -> Iterator[tuple[str, ...]]:
    # חלק ראשון (קמא) is known by either part.
    texts = {node.slug, node.label_he, *re.split(r"[()]", node.label_he)}
    return filter(None, map(split_significant_words, texts))


class TitleIndex:
    def __init__(self, root: Node) -> None:
        self._nodes_by_exact_key: dict[str, set[Node]] = defaultdict(set)
        self._nodes_by_loose_key: dict[str, set[Node]] = defaultdict(set)
        self._nodes_by_initials: dict[str, set[Node]] = defaultdict(set)
        self._leaves_by_nodes: dict[frozenset[Node], frozenset[Node]] = {}
        self._matches_by_words: dict[tuple[str, ...], list[TitleMatch]] = {}
        for node in root.iterate_subtree():
            if node.number is None:
                for words in iterate_titles(node):
                    self._add_title(node, words)

    def _add_title(self, node: Node, words: Sequence[str]) -> None:
        self._nodes_by_exact_key[create_exact_key(words)].add(node)
        if len(loose_key := create_loose_key(words)) >= MIN_LOOSE_KEY_LENGTH:
            self._nodes_by_loose_key[loose_key].add(node)
        # Two-word Hebrew titles are commonly abbreviated: ב״ק, ר״ה.
        if (
            len(words) == 2
            and not node.is_leaf
            and all(len(word) > 1 and not word.isascii() for word in words)
        ):
            self._nodes_by_initials[words[0][0] + words[1][0]].add(node)

    def _create_match(self, nodes: frozenset[Node], end_index: int) -> TitleMatch:
        if nodes not in self._leaves_by_nodes:
            leaves = (leaf for node in nodes for leaf in node.list_leaves())
            self._leaves_by_nodes[nodes] = frozenset(leaves)
        return TitleMatch(nodes, self._leaves_by_nodes[nodes], end_index)

    def _find_longest_title(self, words: tuple[str, ...], start_index: int) -> TitleMatch | None:
        for end_index in range(
            min(len(words), start_index + MAX_TITLE_WORD_COUNT), start_index, -1
        ):
            span = words[start_index:end_index]
            nodes = (
                self._nodes_by_exact_key.get(create_exact_key(span))
                or self._nodes_by_loose_key.get(create_loose_key(span))
                or self._nodes_by_initials.get(" ".join(span))
            )
            if nodes:
                return self._create_match(frozenset(nodes), end_index)
        return None

    def find_titles(self, words: tuple[str, ...]) -> list[TitleMatch]:
        """Return the titles in `words`, in order, skipping words that begin none."""
        if words not in self._matches_by_words:
            matches = []
            index = 0
            while index < len(words):
                match = self._find_longest_title(words, index)
                matches += [match] if match else []
                index = match.end_index if match else index + 1
            self._matches_by_words[words] = matches
        return self._matches_by_words[words]
