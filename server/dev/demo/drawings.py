"""The demo's logo, signature and photos, drawn with Pillow."""

import math
from functools import cache
from io import BytesIO

from PIL import Image, ImageColor, ImageDraw

Point = tuple[float, float]

PHOTO_SIZE = (1200, 900)
COPPER, BRASS, STEEL, PLASTIC = "#c4703c", "#c9a54a", "#aab2ba", "#f1f0ea"


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.reduce(2).save(output, image_format)  # Drawing at double size smooths the edges.
    return output.getvalue()


def _create_wall(color: str, mortar_color: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", PHOTO_SIZE, mortar_color)
    draw = ImageDraw.Draw(image)
    for row_index, top in enumerate(range(0, PHOTO_SIZE[1], 130)):
        for left in range(-130 * (row_index % 2), PHOTO_SIZE[0], 260):
            draw.rectangle((left + 3, top + 3, left + 257, top + 127), color)
    return image, draw


def _draw_pipe(draw: ImageDraw.ImageDraw, points: list[Point], width: int, color: str) -> None:
    """Draw narrowing, brightening strokes, which shade the pipe as a cylinder."""
    for stroke_width in range(width, 0, -4):
        brightness = 0.55 + 0.45 * math.sqrt(1 - (stroke_width / width) ** 2)
        shade = tuple(round(channel * brightness) for channel in ImageColor.getrgb(color))
        draw.line(points, shade, stroke_width, joint="curve")


@cache
def draw_water_heater() -> bytes:
    image, draw = _create_wall("#b9b4a8", "#a39e93")
    _draw_pipe(draw, [(490, 200), (490, 70), (0, 70)], 34, COPPER)
    _draw_pipe(draw, [(710, 200), (710, 70), (1200, 70)], 34, COPPER)
    _draw_pipe(draw, [(600, 200), (600, 0)], 90, STEEL)
    _draw_pipe(draw, [(800, 310), (900, 310), (900, 900)], 30, COPPER)
    _draw_pipe(draw, [(800, 310), (865, 310)], 54, BRASS)
    _draw_pipe(draw, [(600, 190), (600, 900)], 420, PLASTIC)
    _draw_pipe(draw, [(600, 170), (600, 205)], 432, "#5b6168")
    draw.rectangle((520, 330, 680, 520), "#f4d13d")
    for top in range(360, 500, 30):
        draw.line((540, top, 660, top), "#4a4220", 7)
    draw.rounded_rectangle((530, 690, 670, 810), 14, "#2c3136")
    draw.ellipse((568, 718, 632, 782), "#c8352b")
    return _encode_image(image, "JPEG")


@cache
def draw_valve() -> bytes:
    image, draw = _create_wall("#8d949a", "#767d83")
    _draw_pipe(draw, [(0, 540), (1200, 540)], 130, COPPER)
    _draw_pipe(draw, [(600, 540), (600, 340)], 70, BRASS)
    _draw_pipe(draw, [(400, 540), (800, 540)], 180, BRASS)
    for left in (350, 770):
        _draw_pipe(draw, [(left, 540), (left + 80, 540)], 215, BRASS)
    draw.rounded_rectangle((540, 290, 1000, 350), 28, "#c8352b")
    for top, radius in ((700, 14), (790, 19)):
        draw.ellipse((340 - radius, top - radius, 340 + radius, top + radius * 1.5), "#cfe8f7")
    return _encode_image(image, "JPEG")


@cache
def draw_gauge() -> bytes:
    image, draw = _create_wall("#b9b4a8", "#a39e93")
    _draw_pipe(draw, [(600, 600), (600, 800)], 70, BRASS)
    _draw_pipe(draw, [(0, 810), (1200, 810)], 110, COPPER)
    draw.circle((600, 380), 280, "#fbfbf8", "#3a4046", 30)
    for degrees in range(135, 406, 27):
        x, y = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
        draw.line((600 + 190 * x, 380 + 190 * y, 600 + 230 * x, 380 + 230 * y), "#22262a", 9)
    draw.line((600, 380, 715, 225), "#c8352b", 14)
    draw.circle((600, 380), 26, "#22262a")
    return _encode_image(image, "JPEG")


@cache
def draw_trap() -> bytes:
    image, draw = _create_wall("#7fa3ad", "#d9e2e4")
    angles = [math.radians(degrees) for degrees in range(180, -1, -10)]
    bend = [(560 + 130 * math.cos(angle), 600 + 130 * math.sin(angle)) for angle in angles]
    _draw_pipe(draw, [(430, 100), *bend, (690, 440), (1200, 440)], 110, PLASTIC)
    for x, y in ((430, 300), (430, 540), (690, 540)):
        _draw_pipe(draw, [(x, y), (x, y + 50)], 146, PLASTIC)
    draw.rounded_rectangle((100, -100, 760, 150), 80, STEEL)
    return _encode_image(image, "JPEG")


def draw_logo() -> bytes:
    image = Image.new("RGBA", (800, 800))
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((0, 0, 799, 799), 180, "#14507f")
    draw.polygon([(400, 130), (246, 393), (554, 393)], "white")
    draw.circle((400, 484), 180, "white")
    draw.arc((290, 374, 510, 594), 90, 175, "#4aa8e0", 32)
    return _encode_image(image, "PNG")


def draw_signature() -> bytes:
    image = Image.new("RGBA", (1200, 450))
    draw = ImageDraw.Draw(image)
    points = []
    for step in range(560):
        angle = step / 10
        height = 35 + 110 * math.exp(-angle / 7) + 85 * math.exp(-(((angle - 28) / 4) ** 2))
        x = 150 + 16 * angle + (0.35 * height + 14) * math.cos(angle)
        points.append(
            (x, 240 - angle * 0.7 - height * math.sin(angle) + 12 * math.sin(angle / 2.3))
        )
    draw.line(points, "#111827", 8, joint="curve")
    draw.line((200, 385, 1080, 320), "#111827", 7)
    return _encode_image(image, "PNG")
