/** The architecture of dlib_face_recognition_resnet_model_v1, in NHWC tensors. */
import {
  DESCRIPTOR_LENGTH,
  FEATURE_COUNT,
  type Convolution,
  type DlibWeights,
} from './dlibWeights';
import { ACTIVATION, Graph, PADDING, type Tensor } from './graph';

const INPUT_SHAPE = [1, 150, 150, 3];
const MEAN_RGB = [122.782, 117.001, 104.298];
/** The stride of each residual block. */
const BLOCK_STRIDES = [1, 1, 1, 2, 1, 1, 1, 2, 1, 1, 2, 1, 1, 2];

function getSide(tensor: Tensor): number {
  return tensor.shape[1]!;
}

function computeUnpaddedSide(
  input: Tensor,
  windowSide: number,
  stride: number,
) {
  return Math.floor((getSide(input) - windowSide) / stride) + 1;
}

function addConvolution(
  graph: Graph,
  input: Tensor,
  { shape, filters, bias }: Convolution,
  { stride, activation }: { stride: number; activation: number },
): Tensor {
  const [channelCount, windowSide] = shape;
  // dlib pads only the convolutions with stride 1.
  const isPadded = stride === 1;
  const side = isPadded
    ? getSide(input)
    : computeUnpaddedSide(input, windowSide, stride);
  // float16 filters with a float32 bias yield NaN in XNNPACK, so both are float16.
  const inputs = [
    input,
    graph.addFloat16Constant(shape, filters),
    graph.addFloat16Constant([channelCount], bias),
  ];
  return graph.addOperation(
    'convolution',
    inputs,
    [1, side, side, channelCount],
    [
      { int8: isPadded ? PADDING.same : PADDING.valid },
      { int32: stride },
      { int32: stride },
      { int8: activation },
    ],
  );
}

function addPool(
  graph: Graph,
  operator: 'maxPool' | 'averagePool',
  input: Tensor,
  { windowSide, stride }: { windowSide: number; stride: number },
): Tensor {
  const side = computeUnpaddedSide(input, windowSide, stride);
  return graph.addOperation(
    operator,
    [input],
    [1, side, side, input.shape[3]!],
    [
      { int8: PADDING.valid },
      { int32: stride },
      { int32: stride },
      { int32: windowSide },
      { int32: windowSide },
    ],
  );
}

function padToShape(graph: Graph, input: Tensor, shape: number[]): Tensor {
  const paddings = shape.flatMap((size, axis) => [
    0,
    size - input.shape[axis]!,
  ]);
  if (paddings.every((padding) => padding === 0)) return input;
  const inputs = [input, graph.addInt32Constant([4, 2], paddings)];
  return graph.addOperation('pad', inputs, shape);
}

function addResidualBlock(
  graph: Graph,
  input: Tensor,
  [first, second]: [Convolution, Convolution],
  stride: number,
): Tensor {
  const hidden = addConvolution(graph, input, first, {
    stride,
    activation: ACTIVATION.relu,
  });
  const branch = addConvolution(graph, hidden, second, {
    stride: 1,
    activation: ACTIVATION.none,
  });
  const shortcut =
    stride === 1
      ? input
      : addPool(graph, 'averagePool', input, { windowSide: 2, stride });
  // dlib zero-pads both operands to the larger size on each axis.
  const shape = branch.shape.map((size, axis) =>
    Math.max(size, shortcut.shape[axis]!),
  );
  const operands = [branch, shortcut].map((tensor) =>
    padToShape(graph, tensor, shape),
  );
  return graph.addOperation('add', operands, shape, [
    { int8: ACTIVATION.relu },
  ]);
}

function addNormalization(graph: Graph, input: Tensor): Tensor {
  const offsets = graph.addFloat32Constant(
    [3],
    MEAN_RGB.map((mean) => -mean),
  );
  const centered = graph.addOperation('add', [input, offsets], INPUT_SHAPE);
  const scale = graph.addFloat32Constant([1], [1 / 256]);
  return graph.addOperation('multiply', [centered, scale], INPUT_SHAPE);
}

function addProjection(
  graph: Graph,
  input: Tensor,
  weights: Float32Array,
): Tensor {
  const pooled = addPool(graph, 'averagePool', input, {
    windowSide: getSide(input),
    stride: 1,
  });
  const flatShape = [1, FEATURE_COUNT];
  const features = graph.addOperation(
    'reshape',
    [pooled, graph.addInt32Constant([2], flatShape)],
    flatShape,
  );
  const inputs = [
    features,
    graph.addFloat32Constant([DESCRIPTOR_LENGTH, FEATURE_COUNT], weights),
    graph.addFloat32Constant(
      [DESCRIPTOR_LENGTH],
      new Float32Array(DESCRIPTOR_LENGTH),
    ),
  ];
  return graph.addOperation('fullyConnected', inputs, [1, DESCRIPTOR_LENGTH]);
}

export function buildDescriptorNetwork({
  convolutions,
  projection,
}: DlibWeights) {
  const graph = new Graph();
  const input = graph.addTensor(INPUT_SHAPE, 'float32');

  const stem = addConvolution(
    graph,
    addNormalization(graph, input),
    convolutions[0]!,
    {
      stride: 2,
      activation: ACTIVATION.relu,
    },
  );
  let features = addPool(graph, 'maxPool', stem, { windowSide: 3, stride: 2 });
  for (const [blockIndex, stride] of BLOCK_STRIDES.entries()) {
    const first = convolutions[blockIndex * 2 + 1]!;
    const second = convolutions[blockIndex * 2 + 2]!;
    features = addResidualBlock(graph, features, [first, second], stride);
  }
  const output = addProjection(graph, features, projection);

  input.name = 'face_chip_rgb';
  output.name = 'descriptor';
  return { graph, input, output };
}
