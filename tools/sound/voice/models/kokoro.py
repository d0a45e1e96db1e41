"""Text to speech: misaki's phonemes through Kokoro-82M."""

import json
from collections.abc import Callable
from functools import cache
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
from huggingface_hub import hf_hub_download
from misaki import en, espeak, ja, zh
from numpy.typing import NDArray

REPOSITORY = "onnx-community/Kokoro-82M-v1.0-ONNX"
FRAMES_PER_TOKEN = "/encoder/Clip_output_0"
SAMPLES_PER_FRAME = 600
PAUSE_FRAMES = 16


@cache
def phonemizer(language: str) -> Callable[[str], tuple[str, object]]:
    if language == "en":
        return en.G2P(fallback=espeak.EspeakFallback(british=False))
    return ja.JAG2P() if language == "ja" else zh.ZHG2P()


@cache
def vocabulary() -> dict[str, int]:
    tokenizer = Path(hf_hub_download(REPOSITORY, "tokenizer.json"))
    return json.loads(tokenizer.read_text(encoding="utf-8"))["model"]["vocab"]


@cache
def session() -> onnxruntime.InferenceSession:
    """Kokoro runs sentences together, so its graph is given a least length for each token, and reports the lengths."""
    model = onnx.load(hf_hub_download(REPOSITORY, "onnx/model.onnx"))
    graph = model.graph
    index = next(i for i, node in enumerate(graph.node) if FRAMES_PER_TOKEN in node.output)
    graph.node[index].output[0] = "predicted_frames"
    graph.node.insert(index + 1, onnx.helper.make_node("Max", ["predicted_frames", "least_frames"], [FRAMES_PER_TOKEN]))
    graph.input.append(onnx.helper.make_tensor_value_info("least_frames", onnx.TensorProto.FLOAT, [1, None]))
    graph.output.append(onnx.ValueInfoProto(name=FRAMES_PER_TOKEN))
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model.SerializeToString(), options)


def speak(
    language: str, text: str, lead_in: str | None, voice_file: str, speed: float
) -> tuple[NDArray[np.float32], tuple[int, int] | None]:
    """Returns 24 kHz samples, and the span of the pause that follows the lead-in."""
    parts = [phonemizer(language)(part)[0] for part in (lead_in, text) if part]
    phonemes = " ".join(parts)
    if unknown := set(phonemes) - vocabulary().keys():
        raise ValueError(f"Kokoro has no token for {unknown} in {text}: give the word a reading")

    tokens = np.array([[0, *(vocabulary()[phoneme] for phoneme in phonemes), 0]])
    least_frames = np.ones(tokens.shape, np.float32)
    # The silence belongs to the full stop: the space after it already holds the next sound.
    full_stop = len(parts[0])
    if lead_in:
        least_frames[0, full_stop] = PAUSE_FRAMES
    style_by_length = np.fromfile(voice_file, np.float32).reshape(-1, 1, 256)
    samples, frames = session().run(
        None,
        {
            "input_ids": tokens,
            "style": style_by_length[len(phonemes) - 1],
            "speed": np.array([speed], np.float32),
            "least_frames": least_frames,
        },
    )
    ends = np.cumsum(frames) * SAMPLES_PER_FRAME
    return samples.ravel(), (int(ends[full_stop - 1]), int(ends[full_stop])) if lead_in else None
