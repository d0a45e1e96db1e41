"""Answers models.ts: one JSON request a line in, one JSON reply a line out."""

import json
import sys
from base64 import b64decode, b64encode
from contextlib import redirect_stdout

import numpy as np

import kokoro
import whisper
from units import units


def speak(language: str, text: str, voice: str, speed: float, lead_in: str | None = None) -> dict[str, object]:
    samples, pause = kokoro.speak(language, text, lead_in, voice, speed)
    return {"samples": b64encode(samples.tobytes()).decode(), "pause": pause}


def listen(language: str, samples: str) -> str:
    return whisper.transcribe(language, np.frombuffer(b64decode(samples), np.float32))


if __name__ == "__main__":
    for line in sys.stdin:
        action, arguments = json.loads(line)
        with redirect_stdout(sys.stderr):
            reply = {"speak": speak, "listen": listen, "units": units}[action](**arguments)
        print(json.dumps(reply), flush=True)
