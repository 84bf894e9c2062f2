import io
import unicodedata

import pytest
from pypdf import PdfReader

from gaugewalk.invoices.templatetags.bidi import render_paragraphs

MULTILINGUAL_TEXT = "Výměna čerpadla / Насос / مضخة / 水泵 / CO₂"


@pytest.fixture
def read_pages(anonymous_client, post_invoice):
    def read_pages(*descriptions):
        lines = [
            {"description": text, "quantity": 2, "unit": "pc", "price": "617.25"} for text in descriptions
        ]
        pdf = anonymous_client.get(post_invoice(lines=lines).json()["pdf_url"]).getvalue()
        return [page.extract_text() for page in PdfReader(io.BytesIO(pdf)).pages]

    return read_pages


def test_pdf_shows_the_number_and_the_total(read_pages):
    [page] = read_pages("Seal kit")

    assert "INV-1" in page
    assert "USD 1,314.50" in page


def test_every_character_has_a_glyph(read_pages, caplog):
    [page] = read_pages(MULTILINGUAL_TEXT)

    assert set(unicodedata.normalize("NFKC", MULTILINGUAL_TEXT)) <= set(unicodedata.normalize("NFKC", page))
    assert ".notdef" not in caplog.text  # WeasyPrint logs each character that no installed font has.


def test_markup_in_a_line_stays_text(read_pages):
    assert "<b>Seal</b> & ring" in read_pages("<b>Seal</b> & ring")[0]


def test_long_invoice_repeats_the_column_headings(read_pages):
    pages = read_pages(*[f"Part {index}" for index in range(30)])

    assert ["Unit price" in page for page in pages] == [True, True]


def test_invoice_is_in_the_language_of_its_author(manager, read_pages):
    manager.language = "ar"
    manager.save()

    assert "Subtotal" not in read_pages("Seal kit")[0]


def test_each_line_of_user_text_gets_its_own_direction():
    assert (
        render_paragraphs("8 Cannery Lane\n8 شارع")
        == '<p dir="ltr">8 Cannery Lane</p><p dir="rtl">8 شارع</p>'
    )
