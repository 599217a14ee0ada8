from functools import cache

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keviut.catalog.loader import create_book_tree, read_data_file
from keviut.catalog.matching import LeafMatcher, match_files
from keviut.catalog.tree import PATH_SEPARATOR

DEFINITIONS = {book["key"]: book for book in read_data_file("structure")["books"]}


@cache
def get_matcher(book_key):
    return LeafMatcher(create_book_tree(DEFINITIONS[book_key]))


@pytest.mark.parametrize(
    "file_name",
    [
        "berakhot/12.mp3",
        "Berakhot_012.MP3",
        "berakhot12.m4a",
        "ברכות יב.pdf",
        "ברכות 12.pdf",
        "מסכת ברכות דף י״ב.mp3",
        "מס' ברכות - דף י\"ב.mp3",
        "בְּרָכוֹת י''ב.mp3",
        "\u200fברכות\u00a0יב .mp3",
        "שיעורים/תלמוד בבלי/01 - ברכות/דף יב.mp3",
        "Bavli\\Berakhot\\Daf 12.mp3",
        "011 - Masechet Brachot daf 12.mp3",
        "2020-01-15 Berachos 12.mp3",
        "Berakhot.12.mp3.mp3",
        "./Berakhot/Berakhot-12.pdf",
    ],
)
def test_spellings_of_one_page_match_it(file_name):
    assert get_matcher("bavli").match_file(file_name).leaf.key == "bavli/berakhot/12"


@pytest.mark.parametrize(
    ("file_name", "expected_key"),
    [
        ("BavaKamma_002.mp3", "bavli/bava-kamma/2"),
        ("ב״ק קיט.mp3", "bavli/bava-kamma/119"),
        ("ע״ז ע״ו.mp3", "bavli/avodah-zarah/76"),
        ("שבת/ע״ז.mp3", "bavli/shabbat/77"),
        ("נדה ך.mp3", "bavli/niddah/20"),
        ("Shabbos 15.mp3", "bavli/shabbat/15"),
        ("Rosh Hashana 2.mp3", "bavli/rosh-hashanah/2"),
        ("Shevuot 3.mp3", "yerushalmi/shevuot/3"),
        ("שביעית ג.mp3", "yerushalmi/sheviit/3"),
        ("מעשר שני פרק ב.mp3", "mishnah/seder-zeraim/maaser-sheni/2"),
        ("משנה ברורה סימן ח.mp3", "mishnah_berurah/part-1/tzitzit/8"),
        ("סימנים יט-כ.mp3", "mishnah_berurah/part-1/tzitzit/19"),
        ("019.mp3", "mishnah_berurah/part-1/tzitzit/19"),
        ("תלמוד תורה 3.mp3", "mishneh_torah/sefer-madda/torah-study/3"),
        ("הקדמת המלקט.pdf", "tanya/likutei-amarim/compilers-foreword"),
        ("תניינא תורה כד.mp3", "likutei_moharan/part-ii/24"),
        ("חלק ראשון/ער״ה.mp3", "likutei_moharan/part-i/275"),
        ("פרשת וארא רמז קעו.mp3", "yalkut_shimoni/torah/exodus/vaera/176"),
        ("חלק שני 3.mp3", "shemirat_halashon/part-ii/3"),
    ],
)
def test_name_matches_its_leaf(file_name, expected_key):
    assert get_matcher(expected_key.split("/")[0]).match_file(file_name).leaf.key == expected_key


@pytest.mark.parametrize(
    ("file_name", "expected_status"),
    [
        ("Berakhot 65.mp3", "unmatched"),
        ("Berakhot/170.mp3", "unmatched"),
        ("Berakhot 12 (2).mp3", "unmatched"),
        ("Berakhot 12a.mp3", "unmatched"),
        ("Berakhot 12-13.mp3", "unmatched"),
        ("Berakhot/Track 12.mp3", "unmatched"),
        ("ברכות יב ע״א.mp3", "unmatched"),
        ("שבת/ע״ז 2.mp3", "unmatched"),
        ("ברכות טוב.mp3", "unmatched"),
        ("Shabbat/Berakhot 12.mp3", "unmatched"),
        ("12.mp3", "ambiguous"),
        ("Berakhot 12.wav", "unsupported"),
        ("Berakhot/.DS_Store", "ignored"),
        ("Berakhot/Thumbs.db", "ignored"),
        ("Berakhot/._12.mp3", "ignored"),
        ("__MACOSX/Berakhot/12.mp3", "ignored"),
    ],
)
def test_name_without_exactly_one_leaf_is_not_matched(file_name, expected_status):
    assert get_matcher("bavli").match_file(file_name).status == expected_status


def test_two_files_of_one_kind_for_one_leaf_are_duplicates():
    names = ["berakhot/2.mp3", "ברכות ב.m4a", "berakhot/2.pdf"]
    matches = match_files(create_book_tree(DEFINITIONS["bavli"]), names)
    assert [match.status for match in matches] == ["duplicate", "duplicate", "matched"]


@pytest.mark.parametrize("book_key", DEFINITIONS)
def test_every_leaf_is_matched_by_its_key_and_by_its_hebrew_path(book_key):
    root = create_book_tree(DEFINITIONS[book_key])
    leaves = root.list_leaves()
    names = [f"{leaf.key}.mp3" for leaf in leaves]
    names += [f"{leaf.path_he.replace(PATH_SEPARATOR, '/')}.pdf" for leaf in leaves]
    matches = match_files(root, names)
    assert [
        match.file_name
        for match, leaf in zip(matches, leaves * 2, strict=True)
        if match.leaf is not leaf
    ] == []


@given(st.text(max_size=40))
def test_any_name_gets_a_status(stem):
    match = get_matcher("tanya").match_file(f"{stem}.mp3")
    assert (match.status == "matched") == (match.leaf is not None)
