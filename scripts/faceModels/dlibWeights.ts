import { readFileSync } from 'node:fs';

export interface Convolution {
  /** Output channels, height, width, input channels: the TFLite filter layout. */
  shape: [number, number, number, number];
  filters: Float32Array;
  bias: Float32Array;
}

export interface DlibWeights {
  /** In execution order. */
  convolutions: Convolution[];
  /** DESCRIPTOR_LENGTH rows of FEATURE_COUNT values. */
  projection: Float32Array;
}

export const FEATURE_COUNT = 256;
export const DESCRIPTOR_LENGTH = 128;
const CONVOLUTION_COUNT = 29;
const TENSOR_VERSION = 2;

/** A sequential reader of dlib's serialization format. */
class DlibReader {
  private offset = 0;

  constructor(private readonly bytes: Buffer) {}

  /** Moves past the next occurrence of a layer's version tag. */
  seekLayer(tag: string): void {
    const index = this.bytes.indexOf(tag, this.offset, 'latin1');
    if (index < 0) {
      throw new Error(
        `Layer tag "${tag}" not found after offset ${this.offset}`,
      );
    }
    this.offset = index + tag.length;
  }

  /** An integer is a control byte with its length, then little-endian bytes. */
  readInteger(): number {
    const byteCount = this.bytes.readUInt8(this.offset) & 0x0f;
    const value = this.bytes.readUIntLE(this.offset + 1, byteCount);
    this.offset += 1 + byteCount;
    return value;
  }

  readTensor(): Float32Array {
    const version = this.readInteger();
    if (version !== TENSOR_VERSION) {
      throw new Error(
        `Tensor at offset ${this.offset} has version ${version}, expected ${TENSOR_VERSION}`,
      );
    }
    const dimensions = Array.from({ length: 4 }, () => this.readInteger());
    const length = dimensions.reduce((product, size) => product * size);
    const values = Float32Array.from({ length }, (_, index) =>
      this.bytes.readFloatLE(this.offset + index * 4),
    );
    this.offset += values.byteLength;
    return values;
  }
}

/** Reads a convolution and folds the affine layer that follows it into the weights. */
function readConvolution(reader: DlibReader): Convolution {
  reader.seekLayer('con_4');
  const parameters = reader.readTensor();
  const outputCount = reader.readInteger();
  const side = reader.readInteger();
  const filterLength = parameters.length - outputCount;
  const inputCount = filterLength / (outputCount * side * side);

  reader.seekLayer('affine_');
  const affine = reader.readTensor();
  const gamma = affine.subarray(0, outputCount);
  const beta = affine.subarray(outputCount);

  // dlib stores the input channel before the position; TFLite stores it after.
  const filters = Float32Array.from({ length: filterLength }, (_, index) => {
    const input = index % inputCount;
    const position = Math.floor(index / inputCount) % (side * side);
    const output = Math.floor(index / (inputCount * side * side));
    const sourceIndex = (output * inputCount + input) * side * side + position;
    return parameters[sourceIndex]! * gamma[output]!;
  });
  const bias = parameters
    .subarray(filterLength)
    .map((value, output) => value * gamma[output]! + beta[output]!);
  return { shape: [outputCount, side, side, inputCount], filters, bias };
}

function readProjection(reader: DlibReader): Float32Array {
  reader.seekLayer('fc_2');
  const outputCount = reader.readInteger();
  const inputCount = reader.readInteger();
  const values = reader.readTensor();
  // dlib stores one row per input; TFLite stores one row per output.
  return values.map(
    (_, index) =>
      values[
        (index % inputCount) * outputCount + Math.floor(index / inputCount)
      ]!,
  );
}

export function readDlibWeights(filePath: string): DlibWeights {
  const reader = new DlibReader(readFileSync(filePath));
  const convolutions = Array.from({ length: CONVOLUTION_COUNT }, () =>
    readConvolution(reader),
  );
  return { convolutions, projection: readProjection(reader) };
}
