const WIDTH_PX = 1280;
const HEIGHT_PX = 960;
const RIDGE_COUNT = 5;
const VIDEO_DURATION_MS = 1500;
const VIDEO_FRAME_INTERVAL_MS = 50;

const SCENES = [
  { sky: '#39508c', horizon: '#f6b98a', ridgeHue: 255 },
  { sky: '#3f86cf', horizon: '#dcecf5', ridgeHue: 205 },
  { sky: '#7fb0c9', horizon: '#f5ecd2', ridgeHue: 160 },
  { sky: '#5b4a86', horizon: '#f3a35e', ridgeHue: 330 },
] as const;

let captureCount = 0;

/** Sums octaves of folded sine waves, which have sharp peaks and round saddles. */
function getRidgeHeightPx(xPx: number, phase: number): number {
  let heightPx = 0;
  for (let octave = 0; octave < 5; octave += 1) {
    const angle = (xPx / 260) * 2.1 ** octave + phase * (octave + 1.7);
    heightPx += (1 - Math.abs(Math.sin(angle))) * 130 * 0.42 ** octave;
  }
  return heightPx;
}

function drawScene(canvas: HTMLCanvasElement, captureIndex: number, panPx: number): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');
  const scene = SCENES[captureIndex % SCENES.length] ?? SCENES[0];

  const skyGradient = context.createLinearGradient(0, 0, 0, HEIGHT_PX * 0.55);
  skyGradient.addColorStop(0, scene.sky);
  skyGradient.addColorStop(1, scene.horizon);
  context.fillStyle = skyGradient;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);

  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
    const baselinePx = HEIGHT_PX * (0.52 + 0.12 * ridgeIndex);
    const phase = captureIndex * 2.3 + ridgeIndex * 5.1;
    context.beginPath();
    context.moveTo(0, HEIGHT_PX);
    for (let xPx = 0; xPx <= WIDTH_PX; xPx += 4) {
      context.lineTo(xPx, baselinePx - getRidgeHeightPx(xPx + panPx * (ridgeIndex + 1), phase));
    }
    context.lineTo(WIDTH_PX, HEIGHT_PX);
    context.fillStyle = `hsl(${scene.ridgeHue} 22% ${64 - ridgeIndex * 13}%)`;
    context.fill();
  }
}

function createCanvas(): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width: WIDTH_PX, height: HEIGHT_PX });
}

export function drawRidgePhoto(): Promise<Blob> {
  const canvas = createCanvas();
  drawScene(canvas, captureCount++, 0);
  return new Promise((resolve, reject) => {
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('Encoding the canvas failed'))),
      'image/jpeg',
    );
  });
}

/** Records a short pan across the ridges as MP4. */
export function recordRidgeVideo(): Promise<Blob> {
  const canvas = createCanvas();
  const captureIndex = captureCount++;
  let panPx = 0;
  drawScene(canvas, captureIndex, panPx);
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
  const timer = setInterval(
    () => drawScene(canvas, captureIndex, ++panPx),
    VIDEO_FRAME_INTERVAL_MS,
  );
  recorder.addEventListener('start', () => setTimeout(() => recorder.stop(), VIDEO_DURATION_MS));
  recorder.start();

  return new Promise((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => {
      clearInterval(timer);
      resolve(data);
    });
  });
}
