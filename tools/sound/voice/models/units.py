"""The units in which a line and its transcript are compared: words, kana or toneless pinyin."""

import re

import cn2an
import jaconv
from fugashi import Tagger
from num2words import num2words
from pypinyin import lazy_pinyin

tag = Tagger()


def words(text: str) -> list[str]:
    spelled = re.sub(r"\d+", lambda number: f" {num2words(number[0])} ", text.lower())
    return re.findall(r"\w+", re.sub("['’]", "", spelled))


def kana(text: str) -> list[str]:
    # The dictionary reads digits and Latin letters only in their full-width forms.
    tokens = tag(jaconv.h2z(text, ascii=True, digit=True))
    return re.findall(r"\w", "".join(token.feature.pron or jaconv.hira2kata(token.surface) for token in tokens))


def pinyin(text: str) -> list[str]:
    return re.findall(r"\w+", " ".join(lazy_pinyin(cn2an.transform(text, "an2cn"))))


def units(language: str, text: str) -> list[str]:
    return {"en": words, "ja": kana, "zh": pinyin}[language](text)
