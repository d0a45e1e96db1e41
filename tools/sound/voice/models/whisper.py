"""Speech to text: whisper-small, greedy, told the language and nothing else."""

from functools import cache

import numpy as np
from ctranslate2.converters import TransformersConverter
from faster_whisper import WhisperModel
from faster_whisper.tokenizer import Tokenizer
from filelock import FileLock
from huggingface_hub import cached_assets_path
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
FRAMES_PER_SECOND = 100
LEAD_IN_SAMPLES = 4_800
# Every line fits, and it takes a third of the time of Whisper's usual 30 s.
WINDOW_SECONDS = 10


@cache
def model() -> WhisperModel:
    folder = cached_assets_path("onemat", "whisper-small") / "int8"
    with FileLock(folder.with_suffix(".lock")):
        if not folder.exists():
            converter = TransformersConverter("openai/whisper-small", copy_files=["tokenizer.json"])
            converter.convert(str(folder), quantization="int8")
    return WhisperModel(str(folder), device="cpu", compute_type="int8", cpu_threads=1)


def transcribe(language: str, samples: NDArray[np.float32]) -> str:
    whisper = model()
    padded = np.pad(samples, (LEAD_IN_SAMPLES, WINDOW_SECONDS * SAMPLE_RATE))
    features = whisper.feature_extractor(padded)[:, : WINDOW_SECONDS * FRAMES_PER_SECOND]
    tokenizer = Tokenizer(whisper.hf_tokenizer, multilingual=True, task="transcribe", language=language)
    start = [*tokenizer.sot_sequence, tokenizer.no_timestamps]
    [result] = whisper.model.generate(whisper.encode(features), [start], beam_size=1, max_length=128)
    return tokenizer.decode(result.sequences_ids[0]).strip()
