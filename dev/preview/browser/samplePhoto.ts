import { SAMPLE_PHOTO_SIZE, type SamplePhoto } from '../../fakes/images';

const BACKGROUND_COLORS = ['#EFE9DF', '#E1D8C8'] as const;
const BODY_COLOR = '#BEB19C';
const SHADE_COLOR = '#B2A48D';

// The paths are in pixels, with x = 0 on the figure's center line.

/** The right half of the figure from the front or the back. */
function getHalfBodyPath(progress: number): string {
  const waist = 128 - 50 * progress;
  const hip = 118 - 18 * progress;
  return `M-1 215H30L38 268C100 278 152 290 162 360L200 650Q182 672 160 656L122 410
    C120 460 ${waist} 490 ${waist} 560S${hip} 660 ${hip} 720L${hip - 6} 800H12L4 740H-1Z`;
}

function getSideBodyPath(progress: number): string {
  const belly = 118 - 62 * progress;
  return `M-30 215H26L30 270C62 300 84 340 82 400C80 460 ${belly} 490 ${belly} 570S62 670 62 720L56 800H-62
    C-66 760 -92 720 -86 670S-52 590 -56 530S-112 340 -38 268Z`;
}

export function drawFigure(
  context: OffscreenCanvasRenderingContext2D,
  { pose, progress }: SamplePhoto,
): void {
  const { width, height } = SAMPLE_PHOTO_SIZE;
  const background = context.createLinearGradient(0, 0, 0, height);
  BACKGROUND_COLORS.forEach((color, offset) => background.addColorStop(offset, color));
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);

  context.translate(width / 2, 0);
  context.fillStyle = BODY_COLOR;
  context.strokeStyle = SHADE_COLOR;
  context.lineCap = 'round';
  context.ellipse(pose === 'side' ? 8 : 0, 165, 62, 72, 0, 0, 2 * Math.PI);
  context.fill();

  if (pose === 'side') {
    context.fill(new Path2D(getSideBodyPath(progress)));
    context.lineWidth = 54;
    context.stroke(new Path2D('M-12 335L-16 490L8 640'));
    return;
  }
  const halfBody = new Path2D(getHalfBodyPath(progress));
  context.fill(halfBody);
  context.scale(-1, 1);
  context.fill(halfBody);
  if (pose === 'back') {
    context.lineWidth = 6;
    context.stroke(new Path2D('M0 310V610M40 340Q44 410 88 420M-40 340Q-44 410 -88 420'));
  }
}
