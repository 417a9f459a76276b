/** An in-memory TFLite graph. The constants are from version 3 of the TFLite schema. */

export const OPERATORS = {
  add: { code: 0, version: 1, optionsType: 11 },
  averagePool: { code: 1, version: 1, optionsType: 5 },
  convolution: { code: 3, version: 1, optionsType: 1 },
  dequantize: { code: 6, version: 3, optionsType: null },
  fullyConnected: { code: 9, version: 1, optionsType: 8 },
  maxPool: { code: 17, version: 1, optionsType: 5 },
  multiply: { code: 18, version: 1, optionsType: 21 },
  reshape: { code: 22, version: 1, optionsType: null },
  pad: { code: 34, version: 1, optionsType: null },
};
export const TENSOR_TYPES = { float32: 0, float16: 1, int32: 2 };
export const PADDING = { same: 0, valid: 1 };
export const ACTIVATION = { none: 0, relu: 1 };

export type OperatorName = keyof typeof OPERATORS;

/** A FlatBuffers table field. Its index in a list is its slot in the schema. */
export type Field = { int8: number } | { int32: number } | { offset: number };

export interface Tensor {
  index: number;
  name: string;
  shape: number[];
  type: keyof typeof TENSOR_TYPES;
  data?: Float32Array | Uint16Array | Int32Array;
}

export interface Operation {
  operator: OperatorName;
  inputs: Tensor[];
  output: Tensor;
  options: Field[];
}

/** Encodes a finite `value` with a magnitude under 65504 as IEEE 754 binary16. */
function encodeFloat16(value: number): number {
  const magnitude = Math.abs(value);
  let exponent = -14;
  while (magnitude >= 2 ** (exponent + 1)) exponent++;
  const significand = Math.round(magnitude * 2 ** (10 - exponent));
  return (value < 0 ? 0x8000 : 0) | (((exponent + 14) << 10) + significand);
}

export class Graph {
  readonly tensors: Tensor[] = [];
  readonly operations: Operation[] = [];

  addTensor(
    shape: number[],
    type: Tensor['type'],
    data?: Tensor['data'],
  ): Tensor {
    const index = this.tensors.length;
    const tensor = { index, name: `tensor_${index}`, shape, type, data };
    this.tensors.push(tensor);
    return tensor;
  }

  /** Returns the operation's output, which has `shape`. */
  addOperation(
    operator: OperatorName,
    inputs: Tensor[],
    shape: number[],
    options: Field[] = [],
  ): Tensor {
    const output = this.addTensor(shape, 'float32');
    this.operations.push({ operator, inputs, output, options });
    return output;
  }

  addFloat32Constant(shape: number[], values: ArrayLike<number>): Tensor {
    return this.addTensor(shape, 'float32', Float32Array.from(values));
  }

  addInt32Constant(shape: number[], values: number[]): Tensor {
    return this.addTensor(shape, 'int32', Int32Array.from(values));
  }

  /** Stores `values` at half the size. The runtime expands them at load time. */
  addFloat16Constant(shape: number[], values: Float32Array): Tensor {
    const data = Uint16Array.from(values, encodeFloat16);
    const stored = this.addTensor(shape, 'float16', data);
    return this.addOperation('dequantize', [stored], shape);
  }
}
