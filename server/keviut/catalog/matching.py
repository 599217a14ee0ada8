"""Matching file names to a book's leaves.

A name ends with a leaf's number or title. Every title in it and in its directories must be that of
the leaf or of an ancestor. A name that fits no leaf, or several, is reported and never guessed.
"""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from operator import attrgetter
from typing import Literal

from keviut.catalog.hebrew import parse_number, split_words
from keviut.catalog.title_index import TitleIndex, split_significant_words
from keviut.catalog.tree import Node
from keviut.media.files import KINDS_BY_EXTENSION, MediaKind

MatchStatus = Literal["matched", "unmatched", "ambiguous", "duplicate", "unsupported", "ignored"]

# Hidden files and directories, and those that Windows and macOS add.
IGNORED_PATH = re.compile(
    r"(?:^|/)(?:\.[^./]|(?:thumbs\.db|desktop\.ini|__macosx)(?:/|$))", re.IGNORECASE
)
# Windows hides extensions, so people type them a second time.
EXTENSION = re.compile(rf"(?:\.({'|'.join(KINDS_BY_EXTENSION)}))+$", re.IGNORECASE | re.ASCII)
ENGLISH_LEAF_WORDS = split_words("daf page perek chapter siman section torah remez iggeret chelek")

Words = tuple[str, ...]


@dataclass
class FileMatch:
    file_name: str
    status: MatchStatus
    kind: MediaKind | None = None
    candidates: list[Node] = field(default_factory=list)

    @property
    def leaf(self) -> Node | None:
        return self.candidates[0] if len(self.candidates) == 1 else None


class LeafMatcher:
    def __init__(self, root: Node) -> None:
        self._titles = TitleIndex(root)
        self._leaves_by_numbers: dict[tuple[int | None, ...], list[Node]] = defaultdict(list)
        self._has_named_leaves = False
        first_label_words = set()
        for leaf in root.list_leaves():
            if leaf.number is None:
                self._has_named_leaves = True
                continue
            self._leaves_by_numbers[leaf.number,].append(leaf)
            if leaf.last_number != leaf.number:
                self._leaves_by_numbers[leaf.number, leaf.last_number].append(leaf)
            first_label_words.add(leaf.label_he.split()[0])
        self._leaf_words = {*ENGLISH_LEAF_WORDS, *split_words(" ".join(first_label_words))}

    def _iterate_parses(self, words: Words) -> Iterator[tuple[Words, Sequence[Node]]]:
        """Yield each split of `words` into titles and a suffix, with the suffix's leaves."""
        if self._has_named_leaves and (titles := self._titles.find_titles(words)):
            yield (
                words,
                sorted((node for node in titles[-1].nodes if node.is_leaf), key=attrgetter("key")),
            )
        for number_count in range(1, min(2, len(words)) + 1):
            prefix = words[:-number_count]
            numbers = tuple(map(parse_number, words[-number_count:]))
            leaves = self._leaves_by_numbers.get(numbers, [])
            yield prefix, leaves
            if prefix and prefix[-1] in self._leaf_words:
                yield prefix[:-1], leaves

    def find_leaves(self, directories: Sequence[str], stem: str) -> list[Node]:
        directory_titles = [
            title
            for directory in directories
            for title in self._titles.find_titles(split_significant_words(directory))
        ]
        for prefix, leaves in self._iterate_parses(split_significant_words(stem)):
            if not leaves:
                continue
            stem_titles = self._titles.find_titles(prefix)
            # An unknown word before the number could be a misspelled title, or the real number.
            if (stem_titles[-1].end_index if stem_titles else 0) != len(prefix):
                continue
            titles = [*directory_titles, *stem_titles]
            candidates = list(leaves)
            for title in titles:
                candidates = [leaf for leaf in candidates if leaf in title.leaves]
            if candidates:
                direct_children = [
                    leaf for leaf in candidates if titles and leaf.parent in titles[-1].nodes
                ]
                return direct_children or candidates
        return []

    def match_file(self, file_name: str) -> FileMatch:
        path = file_name.replace("\\", "/")
        if IGNORED_PATH.search(path):
            return FileMatch(file_name, "ignored")
        *directories, base_name = path.split("/")
        extension = EXTENSION.search(base_name)
        if extension is None:
            return FileMatch(file_name, "unsupported")
        leaves = self.find_leaves(directories, base_name[: extension.start()])
        status: MatchStatus = (
            "ambiguous" if len(leaves) > 1 else "matched" if leaves else "unmatched"
        )
        return FileMatch(file_name, status, KINDS_BY_EXTENSION[extension[1].lower()], leaves)


def match_files(root: Node, file_names: Sequence[str]) -> list[FileMatch]:
    """Return one match per relative path of `file_names`, in the same order."""
    matcher = LeafMatcher(root)
    matches = [matcher.match_file(file_name) for file_name in file_names]
    file_counts = Counter((match.leaf, match.kind) for match in matches)
    for match in matches:
        if match.leaf and file_counts[match.leaf, match.kind] > 1:
            match.status = "duplicate"
    return matches
