"""Adding the units of a CSV file to a book's tree. Nothing is renamed, moved or deleted."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator

from keviut.admin.csv_import import CsvProblem, InvalidCsvError, read_csv
from keviut.catalog.admin.fields import EnglishTitle, LeafNumber, LeafWord
from keviut.catalog.admin.tree_edit import is_too_deep
from keviut.catalog.hebrew import parse_number, split_words
from keviut.catalog.tree import (
    MAX_UNIT_COUNT,
    Node,
    create_named_key,
    create_numbered_leaf,
    find_number_index,
    list_covered_numbers,
)
from keviut.text_input import Title

HEADERS_BY_FIELD = {
    "label_he": ["שם", "label", "name"],
    "parent": ["בתוך"],
    "first_number": ["ממספר"],
    "last_number": ["עד מספר"],
    "leaf_word": ["סוג יחידה"],
    "title_en": ["שם באנגלית"],
}

Words = tuple[str, ...]


def normalize_label(label: str) -> Words:
    return tuple(split_words(label))


NON_UNIT_LABELS = {normalize_label(label) for label in ("", "סה״כ", "סך הכול", "סך הכל", "total")}


def convert_hebrew_numeral(cell: str) -> str | int:
    words = split_words(cell)
    is_hebrew_word = len(words) == 1 and not words[0].isascii()
    return (parse_number(words[0]) or cell) if is_hebrew_word else cell


def check_unit_label(label: str) -> str:
    if normalize_label(label) in NON_UNIT_LABELS:
        raise ValueError("the row is a separator or a total, not a unit")
    return label


NumberCell = Annotated[LeafNumber, BeforeValidator(convert_hebrew_numeral)]


class UnitRow(BaseModel):
    label_he: Annotated[Title, AfterValidator(check_unit_label)]
    parent: str = ""
    first_number: NumberCell | None = None
    last_number: NumberCell | None = None
    leaf_word: LeafWord | None = None
    title_en: EnglishTitle = ""


class RowError(Exception):
    def __init__(self, column: str, cause: str) -> None:
        self.column = column
        self.cause = cause


def has_path(node: Node | None, path: Sequence[Words]) -> bool:
    """Whether the labels of `node` and its ancestors end with `path`."""
    if not path:
        return True
    return (
        node is not None
        and normalize_label(node.label_he) == path[-1]
        and has_path(node.parent, path[:-1])
    )


class TreeImporter:
    def __init__(self, root: Node, default_leaf_word: str) -> None:
        self._root = root
        self._default_leaf_word = default_leaf_word
        self._stored_nodes = set(root.iterate_subtree())
        self._nodes_by_key: dict[str, Node] = {}
        self._nodes_by_label: dict[Words, list[Node]] = defaultdict(list)
        self._children_by_label: dict[tuple[Node | None, Words], Node] = {}
        self._last_row_nodes_by_parent: dict[Node, Node] = {}
        self._row_nodes: set[Node] = set()
        for node in root.iterate_subtree():
            self._register(node)

    def _register(self, node: Node) -> None:
        label = normalize_label(node.label_he)
        self._nodes_by_key[node.key] = node
        self._nodes_by_label[label].append(node)
        self._children_by_label[node.parent, label] = node

    def _insert(self, parent: Node, node: Node, index: int | None, column: str) -> None:
        if parent.is_leaf and (parent in self._stored_nodes or parent.number):
            raise RowError(column, "parent_is_leaf")
        if node.key in self._nodes_by_key:
            raise RowError("title_en", "duplicate_row")
        if is_too_deep(node):
            raise RowError(column, "too_deep")
        if len(self._nodes_by_key) >= MAX_UNIT_COUNT:
            raise RowError(column, "too_many_units")
        parent.is_leaf = False
        self._register(parent.add_child(node, index))

    def _find_parent(self, text: str) -> Node:
        if not text:
            return self._root
        # A label may itself contain a separator.
        for labels in ([text], re.split("[/>›]", text)):
            path = [normalize_label(label) for label in labels if label.strip()] or [()]
            nodes = [node for node in self._nodes_by_label[path[-1]] if has_path(node, path)]
            if len(nodes) > 1:
                raise RowError("parent", "ambiguous_parent")
            if nodes:
                return nodes[0]
        raise RowError("parent", "unknown_parent")

    def _add_numbered_leaves(self, branch: Node, row: UnitRow) -> None:
        if row.first_number is None:
            raise RowError("first_number", "missing_value")
        if row.last_number is None:
            raise RowError("last_number", "missing_value")
        if row.last_number < row.first_number:
            raise RowError("last_number", "invalid_range")
        leaf_word = row.leaf_word or self._default_leaf_word
        numbers = set(range(row.first_number, row.last_number + 1)) - list_covered_numbers(branch)
        for number in sorted(numbers):
            leaf = create_numbered_leaf(branch, leaf_word, number, number)
            self._insert(branch, leaf, find_number_index(branch, number), "first_number")

    def add_row(self, row: UnitRow) -> None:
        """A new unit follows the previous row with the same parent, or else the last sibling."""
        parent = self._find_parent(row.parent)
        node = self._children_by_label.get((parent, normalize_label(row.label_he)))
        if node in self._row_nodes:
            raise RowError("label_he", "duplicate_row")
        if node is None:
            key = create_named_key(parent, row.title_en, self._nodes_by_key)
            node = Node(key, row.label_he, is_leaf=True)
            previous = self._last_row_nodes_by_parent.get(parent)
            index = None
            if previous is not None and previous is not parent.children[-1]:
                index = parent.children.index(previous) + 1
            self._insert(parent, node, index, "parent")
        self._row_nodes.add(node)
        self._last_row_nodes_by_parent[parent] = node
        if row.first_number or row.last_number:
            self._add_numbered_leaves(node, row)


def import_units(root: Node, content: bytes, default_leaf_word: str) -> None:
    """Modify `root`, or raise `InvalidCsvError` with the problems of every row."""
    importer = TreeImporter(root, default_leaf_word)
    problems = []
    for row_number, row in read_csv(content, UnitRow, HEADERS_BY_FIELD):
        try:
            importer.add_row(row)
        except RowError as error:
            value = getattr(row, error.column)
            problems.append(
                CsvProblem(row_number, error.column, error.cause, str(value) if value else None)
            )
    if problems:
        raise InvalidCsvError(problems)
