import type { RgbaImage } from '@/device';
import { analyzeFrame } from '@/features/face/pipeline/frameAnalysis';
import type { FaceName, PhotoName } from '@dev/faces/faceNames';
import { nodeFaceModelRuntime } from '@dev/fakes/nodeFaceModelRuntime';
import { loadNodePhoto } from '@dev/fakes/nodePhotos';

const WIDTH = 360;
const HEIGHT = 480;
/** The test photos have padding outside this distance from their centre, in pixels. */
const HEAD_RADIUS = 160;

interface Placement {
  image: RgbaImage;
  scale?: number;
  offsetY?: number;
  angleDegrees?: number;
}

export async function loadImage(face: FaceName, photo: PhotoName) {
  return (await loadNodePhoto(face, photo)).image;
}

export async function analyzeImage(image: RgbaImage) {
  return analyzeFrame(await nodeFaceModelRuntime.loadModels(), image);
}

export async function describePhoto(face: FaceName, photo: PhotoName) {
  const frame = await analyzeImage(await loadImage(face, photo));
  if (frame.status === 'unusable') {
    throw new Error(`${face}/${photo} is unusable: problem=${frame.problem}`);
  }
  return frame.face.computeDescriptor();
}

function drawHead(
  data: Uint8Array,
  { image, scale = 1, offsetY = 0, angleDegrees = 0 }: Placement,
) {
  const cosine = Math.cos((angleDegrees * Math.PI) / 180) / scale;
  const sine = Math.sin((angleDegrees * Math.PI) / 180) / scale;
  const { round } = Math;
  for (let pixelIndex = 0; pixelIndex < WIDTH * HEIGHT; pixelIndex++) {
    const x = (pixelIndex % WIDTH) - WIDTH / 2;
    const y = pixelIndex / WIDTH - HEIGHT / 2 - offsetY;
    const sourceX = round(cosine * x - sine * y);
    const sourceY = round(sine * x + cosine * y);
    if (sourceX ** 2 + sourceY ** 2 < HEAD_RADIUS ** 2) {
      const offset = ((sourceY + HEIGHT / 2) * WIDTH + sourceX + WIDTH / 2) * 4;
      data.set(image.data.subarray(offset, offset + 4), pixelIndex * 4);
    }
  }
}

/** Draws the head of each photo on a grey camera frame. */
export function drawFrame(
  placements: Placement[],
  { brightness = 128 } = {},
): RgbaImage {
  const data = new Uint8Array(WIDTH * HEIGHT * 4).fill(brightness);
  placements.forEach((placement) => drawHead(data, placement));
  return { width: WIDTH, height: HEIGHT, data };
}
